import { formatPhone } from '@andante/contract/formats';
import {
  birthDateOn,
  profileInput,
  type User,
} from '@andante/contract/account';
import type { Visit } from '@andante/contract/visits';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormScreen } from '../../../components/fields/FormScreen';
import { ProfileFields } from '../../../components/fields/ProfileFields';
import { useSaveProfile } from '../../../network/profile';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { useToday } from '../../../shared/hooks/useNow';
import { useUser } from '../../../shared/hooks/useUser';
import { formHandlers } from '../../../utils/forms';
import { FlaggedVisits } from './FlaggedVisits';

const formOn = (today: string) =>
  profileInput.omit({ zone: true }).extend({ dateOfBirth: birthDateOn(today) });

const valuesOf = ({
  preferredName,
  dateOfBirth,
  pronouns,
  state,
  phone,
}: User) => ({
  preferredName,
  dateOfBirth,
  state,
  pronouns: pronouns ?? undefined,
  phone: phone ? formatPhone(phone) : undefined,
});

export const EditProfileScreen = () => {
  const navigation = useNavigation();
  const zone = useDeviceZone();
  const save = useSaveProfile();
  // Read once, since new initial values would replace what is being typed.
  const [initialValues] = useState(valuesOf(useUser()));
  const [flagged, setFlagged] = useState<{
    state: string;
    visits: Visit[];
  } | null>(null);

  const handlers = formHandlers(formOn(useToday()), async values => {
    const { flaggedVisits } = await save.mutateAsync({ ...values, zone });
    if (flaggedVisits.length > 0) {
      setFlagged({ state: values.state, visits: flaggedVisits });
    } else {
      navigation.goBack();
    }
  });

  if (flagged) {
    return <FlaggedVisits {...flagged} />;
  }
  return (
    <FormScreen
      title="Edit profile"
      saveTitle="Save profile"
      initialValues={initialValues}
      {...handlers}
    >
      <ProfileFields />
    </FormScreen>
  );
};
