import { listPracticesByName, searchPractices, type Practice } from '@locumfolio/domain';
import { spacing } from '@locumfolio/theme';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import Hospital from 'lucide-react-native/icons/hospital';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps, TabParams } from '../../navigation';
import { useRecords } from '../../store';
import {
  Button,
  CardSegment,
  EmptyState,
  IconButton,
  List,
  SearchField,
  SearchToggle,
  SectionHeader,
  TabPage,
  useIsWide,
} from '../../ui';
import { PracticeDetail } from './PracticeDetail';
import { PracticeMenu } from './PracticeMenu';
import { PracticeRow } from './PracticeRow';
import { useAddPractice } from './useAddPractice';

function createSection(practices: readonly Practice[]) {
  return practices.map((practice, index) => ({
    practice,
    isFirst: index === 0,
    isLast: index === practices.length - 1,
  }));
}

export function PracticesScreen({ route }: ScreenProps<'Practices'>) {
  const tabNavigation = useNavigation<BottomTabNavigationProp<TabParams, 'Practices'>>();
  const isWide = useIsWide();
  const practices = useRecords(data => listPracticesByName(data.practices));
  // Null while a phone's search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  const addPractice = useAddPractice(practice => isWide && tabNavigation.setParams({ practiceId: practice.id }));

  if (practices.length === 0) {
    return (
      <TabPage title="Practices">
        <EmptyState
          icon={Hospital}
          title="No practices yet"
          message="Save each place you work once, with its address and rates, and reuse it for every shift and invoice."
        >
          <Button label="Add practice" icon={Plus} onPress={addPractice} />
        </EmptyState>
      </TabPage>
    );
  }

  const [archivedPractices, activePractices] = partition(
    searchPractices(practices, query ?? ''),
    practice => practice.archived,
  );
  const rows = [...createSection(activePractices), ...createSection(archivedPractices)];
  const selectedPractice =
    practices.find(practice => practice.id === route.params?.practiceId) ?? rows[0]?.practice ?? practices[0];

  return (
    <TabPage
      title="Practices"
      scroll={false}
      actions={
        <>
          {!isWide && <SearchToggle isOpen={query !== null} onPress={() => setQuery(query === null ? '' : null)} />}
          <IconButton icon={Plus} label="Add practice" variant="primary" onPress={addPractice} />
        </>
      }
      detail={
        selectedPractice && (
          <PracticeDetail
            key={selectedPractice.id}
            practice={selectedPractice}
            menu={<PracticeMenu practice={selectedPractice} />}
          />
        )
      }
    >
      <List
        header={
          isWide || query !== null ? (
            <SearchField label="Search practices" value={query ?? ''} onChange={setQuery} autoFocus={!isWide} />
          ) : undefined
        }
        data={rows}
        keyExtractor={row => row.practice.id}
        renderItem={({ item: { practice, isFirst, isLast } }) => (
          <>
            {isFirst && practice.archived && (
              <View style={styles.archivedHeading}>
                <SectionHeader title="Archived" />
              </View>
            )}
            <CardSegment isFirst={isFirst} isLast={isLast}>
              <PracticeRow practice={practice} isSelected={isWide && practice === selectedPractice} />
            </CardSegment>
          </>
        )}
        emptyState={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title="No matching practices"
            message="Try part of its name or address."
          />
        }
      />
    </TabPage>
  );
}

const styles = StyleSheet.create({
  archivedHeading: { paddingVertical: spacing.md },
});
