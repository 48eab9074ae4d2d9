import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Logo, Screen } from '../../components';

/** Continues the native launch screen while the stored state loads. */
export function LaunchScreen(): ReactElement {
  return (
    <Screen edges={[]} style={styles.screen}>
      <Logo size={100} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: 'center', justifyContent: 'center' },
});
