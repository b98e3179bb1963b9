import {
  MAIL_AFTER_MINUTES,
  type SwitchChange,
  type SwitchName,
  switchName,
} from '@andante/contract/notices';
import BellOff from 'lucide-react-native/icons/bell-off';
import Mail from 'lucide-react-native/icons/mail';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { SwitchRow } from '../../components/Choices';
import { IconLine } from '../../components/IconLine';
import { Column } from '../../components/Layout';
import type { RowContent } from '../../components/ListRow';
import { ErrorNote } from '../../components/Note';
import { QueryState } from '../../components/QueryState';
import { Text } from '../../components/Text';
import { useNoticeSwitches, useSetNoticeSwitch } from '../../network/notices';
import { useNotificationPermission } from '../../shared/hooks/useNotificationPermission';
import { useIsMember } from '../../shared/hooks/useUser';
import { useServices } from '../../shared/services/services';
import { NOTICE_KINDS } from '../common/notices/noticeKinds';

const ROWS: Record<SwitchName, RowContent> = {
  ...NOTICE_KINDS,
  mail: {
    title: 'Email me too',
    subtitle: `When something is unread for ${MAIL_AFTER_MINUTES} minutes. It never says what.`,
    icon: Mail,
  },
};

const PROVIDER_SWITCHES: SwitchName[] = ['refill_update', 'mail'];

const PhonePermission = () => {
  const { permissions } = useServices();
  const { permission = 'allowed', ask } = useNotificationPermission();

  if (permission === 'allowed') {
    return null;
  }
  return (
    <Card tint="accent">
      <IconLine icon={BellOff} color="accentInk">
        Notifications are off on this phone. You’ll still see badges in the app.
      </IconLine>
      {permission === 'unasked' ? (
        <Button
          title="Turn on notifications"
          variant="outline"
          compact
          onPress={ask}
        />
      ) : (
        <Button
          title="Open Settings"
          variant="outline"
          compact
          onPress={permissions.openSettings}
        />
      )}
    </Card>
  );
};

const NoticeSwitch = ({ name, isOn }: SwitchChange) => {
  const change = useSetNoticeSwitch();

  return (
    <>
      <SwitchRow
        {...ROWS[name]}
        checked={change.isPending ? change.variables.isOn : isOn}
        onChange={checked => change.mutate({ name, isOn: checked })}
      />
      {change.error && (
        <View style={styles.failure}>
          <ErrorNote error={change.error} />
        </View>
      )}
    </>
  );
};

/** A switch for each kind of notification that a member or a provider gets, and one for mail. */
export const NotificationSettings = () => {
  const isMember = useIsMember();
  const query = useNoticeSwitches();
  const names = isMember ? switchName.options : PROVIDER_SWITCHES;

  return (
    <Column gap={12}>
      <PhonePermission />
      <QueryState query={query} compact>
        {switches => (
          <ListCard>
            {names.map(name => (
              <NoticeSwitch key={name} name={name} isOn={switches[name]} />
            ))}
          </ListCard>
        )}
      </QueryState>
      <Text variant="caption" color="muted">
        {isMember
          ? 'While Andante is closed, only visit reminders and email can reach you.'
          : 'While Andante is closed, only email can reach you.'}
      </Text>
    </Column>
  );
};

const styles = StyleSheet.create({ failure: { paddingBottom: 12 } });
