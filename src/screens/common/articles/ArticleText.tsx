import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useServices } from '../../../shared/services/services';
import { useTheme } from '../../../styles/theme';
import { articlePage } from './articlePage';
import { isVettedLink } from './markdownToHtml';

export const ArticleText = ({ markdown }: { markdown: string }) => {
  const { articleView, device } = useServices();
  const { colors } = useTheme();
  const { fontScale, height: windowHeight } = useWindowDimensions();
  // Until the text is measured, what follows stays off screen, so that it can't move under a thumb.
  const [height, setHeight] = useState(windowHeight);
  const [unopenedLink, setUnopenedLink] = useState<string | null>(null);

  const html = useMemo(
    () =>
      articlePage(markdown, {
        colors,
        fontScale,
        pageFonts: articleView.fonts,
      }),
    [markdown, colors, fontScale, articleView],
  );

  const openOutside = (url: string) => {
    if (isVettedLink(url)) {
      device.openUrl(url).catch(() => setUnopenedLink(url));
    }
  };

  return (
    <View style={{ height }}>
      <articleView.Page html={html} onHeight={setHeight} onLink={openOutside} />
      {unopenedLink && (
        <Sheet
          title="This link didn’t open"
          subtitle="No app on this phone could open it."
          onClose={() => setUnopenedLink(null)}
        >
          <Text variant="reading" selectable>
            {unopenedLink}
          </Text>
        </Sheet>
      )}
    </View>
  );
};
