import { convertToUkTime, formatDate, planNotifications } from '@locumfolio/domain';
import Bell from 'lucide-react-native/icons/bell';
import { useServices } from '../../services/ServicesContext';
import { useAccountData } from '../../store';
import { IconTile, ListRow, RowGroup, SectionHeader } from '../../ui';

const VISIBLE_COUNT = 3;

export function UpcomingNotifications() {
  const { clock } = useServices();
  const notifications = planNotifications(useAccountData(), clock.now()).slice(0, VISIBLE_COUNT);
  if (notifications.length === 0) return null;

  return (
    <>
      <SectionHeader title="Next reminders" />
      <RowGroup>
        {notifications.map(({ id, title, timestamp }) => {
          const { date, time } = convertToUkTime(timestamp);
          const sendTime = `${formatDate(date, 'weekdayDayMonth')} at ${time}`;
          return <ListRow key={id} leading={<IconTile icon={Bell} />} title={sendTime} subtitle={`“${title}”`} />;
        })}
      </RowGroup>
    </>
  );
}
