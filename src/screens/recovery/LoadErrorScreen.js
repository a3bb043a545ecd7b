import Database from 'lucide-react-native/icons/database';
import {StyleSheet, View} from 'react-native';
import Logo from '~components/base/Logo';
import Button from '~components/controls/Button';
import IconMessage from '~components/feedback/IconMessage';
import HeaderPanel from '~components/layout/HeaderPanel';
import Screen from '~components/layout/Screen';
import {useDialog} from '~context/DialogContext';
import usePressGuard from '~hooks/usePressGuard';
import EraseSheet from '~screens/settings/components/EraseSheet';
import useBackupRestore from '~screens/settings/useBackupRestore';
import {SPACING} from '~theme/metrics';
import useRecoveryCopy from './useRecoveryCopy';

const TEXTS_BY_CAUSE = {
  readError: {
    title: "We couldn't open your records",
    message:
      'Nothing has been changed or erased. Try again, or save a copy of what is on this phone first.',
  },
  newerVersion: {
    title: 'Update DropTally to open your records',
    message:
      'They were saved by a newer version. Nothing has been changed or erased.',
  },
  renderError: {
    title: 'Something went wrong',
    message:
      'Everything you saved is still on this phone. Try again to go back to Home.',
  },
};

/** Shown when the store cannot open, or a screen throws. It needs no store. */
const LoadErrorScreen = ({cause, onRetry}) => {
  const {openSheet} = useDialog();
  const retryOpening = usePressGuard(onRetry);
  const saveCopy = useRecoveryCopy();
  const restoreBackup = useBackupRestore();

  return (
    <Screen
      header={
        <HeaderPanel>
          <Logo />
        </HeaderPanel>
      }>
      <View style={styles.message}>
        <IconMessage
          icon={Database}
          titleVariant="title"
          {...TEXTS_BY_CAUSE[cause]}
        />
      </View>
      <Button label="Try again" onPress={retryOpening} />
      <Button label="Save a copy" variant="secondary" onPress={saveCopy} />
      <Button
        label="Restore from a backup"
        variant="secondary"
        onPress={restoreBackup}
      />
      <Button
        label="Erase and start over"
        variant="dangerText"
        onPress={() => openSheet(EraseSheet)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
});

export default LoadErrorScreen;
