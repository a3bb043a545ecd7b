import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash-2';
import {useMemo, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import ChoiceDialog from '~components/overlays/ChoiceDialog';
import MenuSheet from '~components/overlays/MenuSheet';
import OverlayLayer from '~components/overlays/OverlayLayer';
import ProgressDialog from '~components/overlays/ProgressDialog';
import {DialogContext} from '~context/DialogContext';
import {useToast} from '~context/ToastContext';
import {createId} from '~domain/id';
import {ANIMATION_MS} from '~theme/metrics';

/**
 * Each function resolves when its overlay closes; undefined means dismissed.
 */
const createDialogFunctions = openOverlay => {
  const chooseAction = props => openOverlay('dialog', ChoiceDialog, props);
  const openMenu = props => openOverlay('sheet', MenuSheet, props);

  const confirmAction = async ({
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive = false,
    ...props
  }) => {
    const choice = await chooseAction({
      ...props,
      tone: isDestructive ? 'danger' : 'warning',
      choices: [
        {label: cancelLabel, value: false, variant: 'secondary'},
        {
          label: confirmLabel,
          value: true,
          variant: isDestructive ? 'danger' : 'primary',
        },
      ],
    });
    return choice === true;
  };

  return {
    chooseAction,
    confirmAction,
    confirmDeletion: (name, message) =>
      confirmAction({
        icon: Trash,
        title: `Delete ${name}?`,
        message,
        confirmLabel: 'Delete',
        isDestructive: true,
      }),
    showErrorDialog: (title, message) =>
      chooseAction({
        icon: CircleAlert,
        tone: 'danger',
        title,
        message,
        choices: [{label: 'OK'}],
      }),
    runWithProgress: props => openOverlay('dialog', ProgressDialog, props),
    /** Renders `<Component {...props} onClose={result => …} />`. */
    openSheet: (Component, props) => openOverlay('sheet', Component, props),
    openMenu,
    /** Runs `onPress` of the chosen action. Falsy `actions` are left out. */
    openActionMenu: async (title, actions) => {
      const options = actions
        .filter(Boolean)
        .map(action => ({...action, value: action}));
      const chosenAction = await openMenu({title, options});
      chosenAction?.onPress();
    },
  };
};

/** Sheets stack. Dialogs queue above them and show one at a time. */
const listVisibleOverlays = overlays => {
  const dialogs = overlays.filter(overlay => overlay.kind === 'dialog');
  const currentDialog = dialogs.find(dialog => !dialog.isClosing);
  return [
    ...overlays.filter(overlay => overlay.kind === 'sheet'),
    ...dialogs.filter(dialog => dialog.isClosing || dialog === currentDialog),
  ];
};

/**
 * Hosts dialogs and sheets in a plain view at the root. It uses no Modal,
 * because opening one while another closes can freeze iOS.
 */
const DialogProvider = ({children}) => {
  const {hideToast} = useToast();
  const [overlays, setOverlays] = useState([]);

  const dialogFunctions = useMemo(() => {
    const closeOverlay = id => {
      setOverlays(list =>
        list.map(item => (item.id === id ? {...item, isClosing: true} : item)),
      );
      setTimeout(
        () => setOverlays(list => list.filter(item => item.id !== id)),
        ANIMATION_MS,
      );
    };

    const openOverlay = (kind, Component, props) =>
      new Promise(resolve => {
        const id = createId();
        const onClose = result => {
          closeOverlay(id);
          resolve(result);
        };
        Keyboard.dismiss();
        hideToast();
        setOverlays(list => [
          ...list,
          {id, kind, Component, props: {...props, onClose}, isClosing: false},
        ]);
      });

    return createDialogFunctions(openOverlay);
  }, [hideToast]);

  const visibleOverlays = listVisibleOverlays(overlays);
  const topOverlay = visibleOverlays.findLast(overlay => !overlay.isClosing);

  return (
    <DialogContext value={dialogFunctions}>
      <View
        aria-hidden={topOverlay !== undefined}
        collapsable={false}
        style={styles.content}>
        {children}
      </View>
      {visibleOverlays.map(({id, Component, props, isClosing}) => (
        <OverlayLayer
          key={id}
          isTop={id === topOverlay?.id}
          isClosing={isClosing}>
          <Component {...props} />
        </OverlayLayer>
      ))}
    </DialogContext>
  );
};

const styles = StyleSheet.create({
  content: {flex: 1},
});

export default DialogProvider;
