import { codeRequestInput } from '@andante/contract/auth';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { Form } from 'react-final-form';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { welcomeArt } from '../../assets/art/scenes';
import { Art } from '../../components/Art';
import { Button } from '../../components/Button';
import { FormError } from '../../components/fields/FormFields';
import { Column, Row } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { ScreenFrame } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useRequestCode } from '../../network/signIn';
import { useIsShortPhone } from '../../shared/hooks/useIsShortPhone';
import { useAppSelector } from '../../shared/redux/store';
import { themedStyles } from '../../styles/theme';
import { formHandlers } from '../../utils/forms';
import { EmailField } from './EmailField';

export const WelcomeScreen = () => {
  const styles = useStyles();
  const navigation = useNavigation();
  const requestCode = useRequestCode();
  const hasExpired = useAppSelector(state => state.session.ownerId !== null);
  const isShort = useIsShortPhone();
  const scroll = useRef<ScrollView>(null);

  const handlers = formHandlers(codeRequestInput, async ({ email }) => {
    await requestCode.mutateAsync(email);
    navigation.navigate('EmailCode', { email });
  });

  const keepFormAboveKeyboard = () => {
    if (Keyboard.isVisible()) {
      scroll.current?.scrollToEnd();
    }
  };

  return (
    <ScreenFrame>
      <ScrollView
        ref={scroll}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onLayout={keepFormAboveKeyboard}
        contentContainerStyle={styles.page}
      >
        <View style={styles.band}>
          <Column gap={isShort ? 6 : 10} style={styles.words}>
            <Row justify="space-between" wrap style={!isShort && styles.top}>
              <Logo large />
              <Touchable onPress={() => navigation.navigate('HelpNow')}>
                <Text variant="strong" color="onBand" style={styles.help}>
                  Get help now
                </Text>
              </Touchable>
            </Row>
            <Text variant={isShort ? 'title' : 'display'} color="onBand">
              Care at{isShort ? ' ' : '\n'}your pace
            </Text>
            <Text variant={isShort ? 'body' : 'reading'} color="onBandMuted">
              Gynecology, counseling and healthy living for women+, with time to
              talk it through.
            </Text>
          </Column>
          <View style={styles.scene}>
            <Art
              art={welcomeArt}
              width="100%"
              height="100%"
              fit="xMidYMax slice"
              style={StyleSheet.absoluteFill}
            />
          </View>
        </View>
        <Form<{ email?: string }> {...handlers}>
          {({ handleSubmit, submitting, values }) => (
            <Column gap={12} style={styles.form}>
              {hasExpired && (
                <Text color="muted">
                  Your sign-in ended. Sign in again to pick up where you left
                  off.
                </Text>
              )}
              <EmailField
                note="New or returning"
                onSubmitEditing={() => handleSubmit()}
              />
              <FormError />
              <Column gap={4}>
                <Button
                  title="Email me a code"
                  busy={submitting}
                  onPress={handleSubmit}
                />
                <Button
                  title="Sign in with a password"
                  variant="text"
                  compact
                  onPress={() =>
                    navigation.navigate('Password', { email: values?.email })
                  }
                />
              </Column>
            </Column>
          )}
        </Form>
      </ScrollView>
    </ScreenFrame>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  page: { flexGrow: 1 },
  band: { flexGrow: 1, backgroundColor: colors.band },
  words: { paddingHorizontal: 24, paddingTop: 4 },
  top: { paddingVertical: 12 },
  help: { textDecorationLine: 'underline' },
  scene: { flexGrow: 1, minHeight: 240 },
  form: {
    marginTop: -1,
    paddingHorizontal: 24,
    paddingTop: 8,
    backgroundColor: colors.ground,
  },
}));
