import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconText } from '../../components/IconText';
import { Wordmark } from '../../components/Wordmark';
import { useIsWide } from '../../hooks/device';
import { useHideSplashScreen } from '../../hooks/useHideSplashScreen';
import { useSystemBack } from '../../hooks/useSystemBack';
import { layout } from '../../styles/layout';
import { colours, paints, radii, space } from '../../styles/theme';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { WelcomeIllustration } from './WelcomeIllustration';

export function WelcomeScreen() {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const showEmailForm = () => setIsCodeSent(false);
  useHideSplashScreen();
  useSystemBack(isCodeSent, showEmailForm);

  function handleCodeSent(recipient) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <KeyboardAvoidingView behavior="padding" role="main" style={styles.screen}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={[styles.content, isWide && styles.wideContent]}
      >
        <View style={[styles.illustration, { minHeight: insets.top + 96 }]}>
          <WelcomeIllustration />
        </View>
        <View
          style={[
            styles.panel,
            isWide ? styles.widePanel : styles.narrowPanel,
            { paddingBottom: insets.bottom + space.xl },
          ]}
        >
          <Wordmark />
          {isCodeSent ? (
            <CodeForm email={email} onChangeEmail={showEmailForm} />
          ) : (
            <EmailForm initialEmail={email} onCodeSent={handleCodeSent} />
          )}
          <View style={[layout.spread, styles.guarantees]}>
            <IconText icon="shield-check-outline">Insured</IconText>
            <IconText icon="headset">24/7 support</IconText>
            <IconText icon="lock-outline">Secure payment</IconText>
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.card },
  content: { flexGrow: 1 },
  wideContent: { flexDirection: 'row' },
  illustration: { flex: 1, overflow: 'hidden', backgroundColor: paints.sky },
  panel: { gap: space.m, padding: space.xl, backgroundColor: colours.card },
  narrowPanel: { marginTop: -radii.pill, borderTopLeftRadius: radii.pill, borderTopRightRadius: radii.pill },
  widePanel: { width: 480, justifyContent: 'center', paddingHorizontal: 56 },
  guarantees: { marginTop: space.l, justifyContent: 'space-around' },
});
