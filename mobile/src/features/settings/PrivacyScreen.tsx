import Database from 'lucide-react-native/icons/database';
import Download from 'lucide-react-native/icons/download';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { StyleSheet } from 'react-native';
import { Card, IconTile, Page, Row, Text } from '../../ui';

const SECTIONS = [
  {
    icon: Database,
    title: 'What we keep',
    paragraphs: [
      'Your e-mail address, and what you enter: your details and bank details, practices, shifts, invoices, expenses, receipts, and pension and tax figures.',
      'We use them only to run Locumfolio for you: to sign you in, keep your devices in step and send the overdue-invoice e-mails, which you can turn off. To limit sign-in attempts, we briefly keep a scrambled form of your e-mail and IP addresses.',
    ],
  },
  {
    icon: Server,
    title: 'Who handles it',
    paragraphs: [
      'Google Firebase stores your records for us, in London, and runs sign-in, which it may process outside the UK. Our e-mail provider sees the messages that we send you.',
      'No other user can see your records. A practice sees only what you send it yourself.',
    ],
  },
  {
    icon: Smartphone,
    title: 'What stays on your device',
    paragraphs: [
      'Bank statements and calendars are read on your device. Only the rows and events that you choose are saved. Receipt photos lose their location before they’re stored.',
      'Your device holds a copy of your records so that you can work offline. Signing out removes it, so always sign out of a shared computer.',
    ],
  },
  {
    icon: Hourglass,
    title: 'How long we keep it',
    paragraphs: [
      'Until you delete your account. A record that you delete stays on our server, marked as deleted, so that your other devices remove it too. A receipt is erased about 30 days after you remove it.',
    ],
  },
  {
    icon: Download,
    title: 'Take it or delete it',
    paragraphs: [
      'Settings › Exports gives you your records and receipts in one file, on any plan.',
      'Settings › Delete account erases your records, receipts and sign-in. All that remains is a marker with no personal details, which stops an old device from restoring them.',
    ],
  },
  {
    icon: Stethoscope,
    title: 'Leave patients out',
    paragraphs: [
      'Locumfolio is for your own work and money. It isn’t a clinical record, so don’t put anything that identifies a patient in notes, extras or receipts.',
    ],
  },
];

/** Also opens when signed out, so it reads nothing from the account. */
export function PrivacyScreen() {
  return (
    <Page title="Privacy">
      <Card variant="inverse">
        <Text variant="heading" color="textInverse" role="heading">
          Your records are yours
        </Text>
        <Text color="textInverseSecondary">
          Locumfolio shows no adverts, has no analytics or trackers, and never sells your data.
        </Text>
      </Card>
      {SECTIONS.map(({ icon, title, paragraphs }) => (
        <Card key={title}>
          <Row>
            <IconTile icon={icon} />
            <Text variant="subheading" role="heading" style={styles.title}>
              {title}
            </Text>
          </Row>
          {paragraphs.map(paragraph => (
            <Text key={paragraph} color="textSecondary">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
