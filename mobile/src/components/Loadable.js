import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radius, space } from '../theme';
import Card from './Card';
import EmptyState from './EmptyState';
import { ErrorNotice } from './Notice';

/**
 * How every screen waits: what is cached shows at once, and stays through a failure. With nothing
 * cached it shows a skeleton, or what went wrong. `children` is a function of the data.
 */
export default function Loadable({ data, request: { error, refresh }, children }) {
  const retry = { label: 'Try again', onPress: refresh };
  if (data == null && !error) return <Skeleton />;
  if (data == null) {
    const [icon, title] = error.isUnreachable
      ? ['cloud-off-outline', "You're offline"]
      : ['alert-circle', "This didn't load"];
    return (
      <EmptyState icon={icon} tone="neutral" title={title} message={error.message} action={retry} />
    );
  }
  return (
    <>
      {/* Being offline is said once for the whole app, above the tabs. */}
      {!error?.isUnreachable && <ErrorNotice error={error} action={retry} />}
      {children(data)}
    </>
  );
}

function Skeleton() {
  const { colors } = useTheme();
  const bar = (width) => (
    <View style={[styles.bar, { width, backgroundColor: colors.outlineVariant }]} />
  );
  return (
    <View role="progressbar" aria-label="Loading" style={styles.skeleton}>
      {[0, 1].map((key) => (
        <Card key={key}>
          {bar('55%')}
          {bar('85%')}
          {bar('35%')}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: space.m },
  bar: { height: 14, borderRadius: radius.pill },
});
