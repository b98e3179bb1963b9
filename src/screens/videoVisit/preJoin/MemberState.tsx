import { memberStateInput } from '@andante/contract/calls';
import { STATE_NAMES } from '@andante/contract/states';
import type { Visit } from '@andante/contract/visits';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { FormSelect } from '../../../components/fields/FormFields';
import { FormSheet } from '../../../components/fields/FormSheet';
import { STATE_OPTIONS } from '../../../components/fields/ProfileFields';
import { IconTile } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { Link } from '../../../components/Link';
import { ListRow } from '../../../components/ListRow';
import { Note } from '../../../components/Note';
import { useCorrectMemberState } from '../../../network/calls';
import { formHandlers } from '../../../utils/forms';
import { useOpenChat } from '../../common/useOpenTab';

const stateNameOf = (visit: Visit) => STATE_NAMES[visit.memberState ?? ''];

const StateSheet = ({ visit, onClose }: { visit: Visit; onClose(): void }) => {
  const correct = useCorrectMemberState(visit.id);

  return (
    <FormSheet
      title="Where are you now?"
      subtitle="A provider needs a license for the state that you’re in during the visit."
      saveTitle="Save my state"
      onClose={onClose}
      initialValues={{ state: visit.memberState }}
      {...formHandlers(memberStateInput, input =>
        correct.mutateAsync(input).then(onClose),
      )}
    >
      <FormSelect
        name="state"
        label="State"
        options={STATE_OPTIONS}
        searchable
      />
    </FormSheet>
  );
};

export const MemberStateRow = ({ visit }: { visit: Visit }) => {
  const [isChanging, setIsChanging] = useState(false);

  return (
    <>
      <ListRow
        title={`You’re in ${stateNameOf(visit)}`}
        subtitle="Joining confirms it"
        leading={<IconTile icon={MapPin} />}
        trailing={
          <Link
            title="Change"
            label="Change state"
            onPress={() => setIsChanging(true)}
          />
        }
      />
      {isChanging && (
        <StateSheet visit={visit} onClose={() => setIsChanging(false)} />
      )}
    </>
  );
};

export const LicenseNote = ({ visit }: { visit: Visit }) => {
  const openChat = useOpenChat();
  const stateName = stateNameOf(visit);

  return (
    visit.licenseMismatch && (
      <Column gap={8}>
        <Note
          icon={MapPin}
          tint="accent"
          title={`${visit.provider.shortName} isn’t licensed in ${stateName}`}
        >
          Your provider can see this. We’ll move your visit or refund it, at no
          cost to you.
        </Note>
        <Button
          title="Message your coordinator"
          variant="outline"
          compact
          onPress={() =>
            openChat(`I’m in ${stateName} for today’s video visit. `)
          }
        />
      </Column>
    )
  );
};
