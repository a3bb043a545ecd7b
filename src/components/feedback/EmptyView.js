import {StyleSheet} from 'react-native';
import Button from '~components/controls/Button';
import Card from '~components/layout/Card';
import {SPACING} from '~theme/metrics';
import IconMessage from './IconMessage';

/** `action` holds the Button props of the next step. */
const EmptyView = ({icon, title, message, action}) => (
  <Card style={styles.card}>
    <IconMessage icon={icon} title={title} message={message} />
    {action && <Button variant="accent" {...action} />}
  </Card>
);

const styles = StyleSheet.create({
  card: {gap: SPACING.lg, padding: SPACING.xl},
});

export default EmptyView;
