import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormat } from '../../i18n/use-format';
import { usePreference } from '../../services/services';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Skyline } from '../../ui/skyline';
import { Text } from '../../ui/text';
import { createStyles, MAX_CONTENT_WIDTH } from '../../ui/theme';
import { SignInForm } from './sign-in-form';

const PANEL_RADIUS = 30;

/** The illustration shrinks first, which leaves the form above the keyboard. */
export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const [, setLanguage] = usePreference('language');
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={[styles.illustration, { paddingTop: insets.top + 6 }]}>
          <Skyline />
          <Button
            isCompact
            tone="surface"
            icon="translate"
            label={t('sessions.signIn.otherLanguage')}
            onPress={() => setLanguage(language === 'zh' ? 'en' : 'zh')}
          />
        </View>
        <View style={[styles.panel, { paddingBottom: insets.bottom + 8 }]}>
          <Column gap={24} style={styles.column}>
            <Column gap={6}>
              <Text role="heading" variant="display">
                {t('sessions.signIn.title')}
              </Text>
              <Text color="onSurfaceVariant">{t('sessions.signIn.tagline')}</Text>
            </Column>
            <SignInForm />
          </Column>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  illustration: {
    flexGrow: 1,
    maxHeight: 340,
    paddingRight: 16,
    paddingBottom: PANEL_RADIUS + 8,
    alignItems: 'flex-end',
  },
  panel: {
    marginTop: -PANEL_RADIUS,
    paddingTop: 26,
    paddingHorizontal: 24,
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
    backgroundColor: colors.surface,
  },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
}));
