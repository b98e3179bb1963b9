import { MAX_PHOTO_BYTES, MAX_PHOTO_MEGABYTES } from '@andante/contract/photos';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Button, ButtonRow } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { ErrorNote } from '../../../components/Note';
import { Text } from '../../../components/Text';
import type { PhotoSource } from '../../../shared/services/photos.service';
import { useServices } from '../../../shared/services/services';
import { LocalPhoto } from './Photo';

const PROBLEMS = {
  cameraOff:
    'Andante can’t use your camera. Allow it in Settings, or choose from your library.',
  tooLarge: `This photo is over ${MAX_PHOTO_MEGABYTES} MB. Choose a smaller one.`,
  camera: 'We couldn’t open your camera. Choose from your library instead.',
  library: 'We couldn’t open that photo. Try another one.',
};

/** Offers the camera and the library in place, since iOS can't open either while a sheet is closing. */
export const PhotoChooser = ({ onPick }: { onPick(uri: string): void }) => {
  const { photos, permissions } = useServices();
  const [problem, setProblem] = useState<keyof typeof PROBLEMS | null>(null);

  const pick = async (source: PhotoSource) => {
    if (source === 'camera' && !(await permissions.ask('camera'))) {
      return setProblem('cameraOff');
    }

    const photo = await photos.pick(source);
    if (photo && photo.byteCount > MAX_PHOTO_BYTES) {
      return setProblem('tooLarge');
    }
    setProblem(null);
    if (photo) {
      onPick(photo.uri);
    }
  };

  const open = (source: PhotoSource) =>
    pick(source).catch(() => setProblem(source));

  return (
    <Column gap={8}>
      <ErrorNote error={problem && PROBLEMS[problem]} />
      <ButtonRow>
        {problem === 'cameraOff' ? (
          <Button
            title="Open Settings"
            variant="soft"
            compact
            fill
            onPress={() => {
              setProblem(null);
              permissions.openSettings();
            }}
          />
        ) : (
          <Button
            title="Camera"
            icon={Camera}
            variant="soft"
            compact
            fill
            onPress={() => open('camera')}
          />
        )}
        <Button
          title="Library"
          icon={Images}
          variant="soft"
          compact
          fill
          onPress={() => open('library')}
        />
      </ButtonRow>
    </Column>
  );
};

/** A photo that has been picked and not yet sent. */
export const ChosenPhoto = ({
  uri,
  onRemove,
}: {
  uri: string;
  onRemove(): void;
}) => (
  <Row gap={12}>
    <LocalPhoto uri={uri} width={52} height={52} />
    <Text variant="strong" fill>
      Photo added
    </Text>
    <IconButton icon={X} label="Remove photo" onPress={onRemove} />
  </Row>
);
