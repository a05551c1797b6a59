import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { useAppEnvironment } from '@/hooks/app/appContext';

const LINKS = {
  'AR service': 'https://play.google.com/store/apps/details?id=com.google.ar.core',
  'Privacy Policy': 'https://policies.google.com/privacy',
  Terms: 'https://policies.google.com/terms',
};

/** Google prescribes the first sentence and its links for every app that uses ARCore. */
export function ArCoreDisclosure(): ReactNode {
  if (!useAppEnvironment().usesArCore()) return null;
  return (
    <View>
      <AppText variant="caption" color="muted">
        This application runs on Google Play Services for AR (ARCore), which is provided by Google
        and governed by the Google Privacy Policy. Google’s Terms of Service also apply to it.
      </AppText>
      <View style={styles.links}>
        {Object.entries(LINKS).map(([label, url]) => (
          <Touchable key={url} role="link" onPress={() => Linking.openURL(url)} style={styles.link}>
            <AppText variant="caption" color="link" style={styles.linkText}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.regular },
  link: { justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
});
