import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useIsWide } from '../ui';
import type { RootParams, TabParams } from './routes';

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootParams>>();
}

/** Navigation that depends on the layout: the wide one shows a record beside its list, a phone pushes a screen. */
export function useRecordNavigation() {
  const navigation = useAppNavigation();
  const isWide = useIsWide();

  return useMemo(() => {
    /** Closes every stacked screen. */
    function openTab(params: NavigatorScreenParams<TabParams>) {
      navigation.navigate('Tabs', params, { pop: true });
    }

    /** With `replace`, Back skips the current screen, as it should after a form has been saved. */
    function openInvoice(invoiceId: string, options?: { replace: boolean }) {
      if (isWide) openTab({ screen: 'Invoices', params: { invoiceId } });
      else if (options?.replace) navigation.replace('InvoiceDetail', { invoiceId });
      else navigation.push('InvoiceDetail', { invoiceId });
    }

    function openPractice(practiceId: string) {
      if (isWide) openTab({ screen: 'Practices', params: { practiceId } });
      else navigation.push('PracticeDetail', { practiceId });
    }

    return { openTab, openInvoice, openPractice };
  }, [isWide, navigation]);
}
