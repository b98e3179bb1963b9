import { logoMarkOnTealArt } from '../assets/art/brand';
import { Art } from './Art';
import { Row } from './Layout';
import { Text } from './Text';

/** The mark and wordmark, for the band. */
export const Logo = ({ large }: { large?: boolean }) => (
  <Row gap={6}>
    <Art
      art={logoMarkOnTealArt}
      width={large ? 44 : 36}
      height={large ? 44 : 36}
    />
    <Text
      variant={large ? 'title' : 'heading'}
      role={undefined}
      color="onBand"
      allowFontScaling={false}
    >
      Andante
    </Text>
  </Row>
);
