import type { Role } from '@andante/contract/account';
import {
  MAIL_AFTER_MINUTES,
  type SwitchName,
  switchName,
} from '@andante/contract/notices';
import BellOff from 'lucide-react-native/icons/bell-off';
import Mail from 'lucide-react-native/icons/mail';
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
import { useUser } from '../../shared/hooks/useUser';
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

const SWITCHES_OF: Record<Role, SwitchName[]> = {
  member: switchName.options,
  provider: ['refill_update', 'mail'],
  coordinator: [],
  editor: [],
};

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

/** A switch for each kind of notification that the user's role gets, and one for mail. Coordinators and editors get none. */
export const NotificationSettings = () => {
  const { role } = useUser();
  const query = useNoticeSwitches();
  const change = useSetNoticeSwitch();
  const saving = change.isPending ? change.variables : undefined;

  if (SWITCHES_OF[role].length === 0) {
    return null;
  }
  return (
    <Column gap={12}>
      <PhonePermission />
      <QueryState query={query} compact>
        {switches => (
          <ListCard>
            {SWITCHES_OF[role].map(name => (
              <SwitchRow
                key={name}
                {...ROWS[name]}
                checked={saving?.name === name ? saving.isOn : switches[name]}
                onChange={isOn => change.mutate({ name, isOn })}
              />
            ))}
          </ListCard>
        )}
      </QueryState>
      <ErrorNote error={change.error} />
      <Text variant="caption" color="muted">
        {role === 'member'
          ? 'While Andante is closed, only visit reminders and email can reach you.'
          : 'While Andante is closed, only email can reach you.'}
      </Text>
    </Column>
  );
};
