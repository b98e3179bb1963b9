import FileDown from 'lucide-react-native/icons/file-down';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { ErrorNote, Note } from '../../../components/Note';
import { Points } from '../../../components/Points';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useShareDataCopy } from '../../../network/privacy';

const CONTENTS = [
  'Your profile, story and preferences',
  'Visits, summaries and payments',
  'Records, care plan and your whole journal',
  'Messages, photos, refills and comments',
];

const DataCopySheet = ({ onClose }: { onClose(): void }) => {
  const share = useShareDataCopy();

  return (
    <Sheet
      title="A copy of your data"
      subtitle="One file that you can read, print or pass on."
      onClose={onClose}
      footer={
        <>
          <ErrorNote error={share.error} />
          <Button
            title="Save or share my copy"
            icon={Share}
            busy={share.isPending}
            onPress={share.mutate}
          />
        </>
      }
    >
      <Points points={CONTENTS} />
      <Text color="muted">
        Staff’s own notes are left out. Ask the clinic for your full medical
        record.
      </Text>
      <Note icon={LockOpen} tint="accent" title="The file has no lock">
        Anyone who opens it can read it all, so choose a place that only you
        use.
      </Note>
    </Sheet>
  );
};

export const DataCopyRow = ({ subtitle }: { subtitle: string }) => {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={FileDown}
        title="Get a copy of my data"
        subtitle={subtitle}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DataCopySheet onClose={() => setIsOpen(false)} />}
    </>
  );
};
