import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Grip from 'lucide-react-native/icons/grip';
import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { ListCard } from '../../../components/Card';
import { SwitchRow } from '../../../components/Choices';
import { IconLine } from '../../../components/IconLine';
import { ListRow } from '../../../components/ListRow';
import { ErrorNote } from '../../../components/Note';
import { OptionSheet } from '../../../components/OptionSheet';
import { usePinLock, usePinSettings } from '../../../shared/pin/usePinLock';
import { countOf } from '../../../utils/words';

const graceName = (minutes: number) =>
  minutes === 0 ? 'Every time' : `After ${countOf(minutes, 'minute')}`;

const GRACE_OPTIONS = [0, 1, 5].map(value => ({
  value,
  title: graceName(value),
}));

export const PinSettings = () => {
  const navigation = useNavigation();
  const settings = usePinSettings();
  const setGrace = useMutation({ mutationFn: usePinLock().setGrace });
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <ListCard>
        <SwitchRow
          icon={Lock}
          title="Lock with a PIN"
          subtitle="Asked for when you come back to Andante, and never during a call."
          checked={settings !== null}
          onChange={isOn =>
            navigation.navigate('Pin', { purpose: isOn ? 'set' : 'remove' })
          }
        />
        {settings && (
          <ListRow
            icon={Timer}
            title="Ask for it"
            value={graceName(settings.graceMinutes)}
            onPress={() => setIsChoosing(true)}
          />
        )}
        {settings && (
          <ListRow
            icon={Grip}
            title="Change PIN"
            onPress={() => navigation.navigate('Pin', { purpose: 'change' })}
          />
        )}
      </ListCard>
      <ErrorNote error={setGrace.error} />
      <IconLine icon={EyeOff}>
        Andante always hides its screen in your phone’s app switcher.
      </IconLine>
      {isChoosing && (
        <OptionSheet
          title="Ask for the PIN"
          subtitle="Counted from when you leave the app."
          options={GRACE_OPTIONS}
          value={settings?.graceMinutes}
          onChoose={setGrace.mutate}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
};
