import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Router from 'lucide-react-native/icons/router';
import {useSelector} from 'react-redux';
import Chip from '~components/controls/Chip';
import EmptyView from '~components/feedback/EmptyView';
import Hint from '~components/feedback/Hint';
import SectionTitle from '~components/layout/SectionTitle';
import WrapRow from '~components/layout/WrapRow';
import {ROUTES} from '~constants/routes';
import {useDialog} from '~context/DialogContext';
import {selectEquipmentKinds} from '~redux/selectors/catalogSelectors';
import EquipmentKindSheet from '~screens/equipment/components/EquipmentKindSheet';

const EquipmentPicker = ({hasHint, onPick}) => {
  const navigation = useNavigation();
  const kinds = useSelector(selectEquipmentKinds);
  const {openSheet} = useDialog();

  const createFirstKind = async () => {
    const kind = await openSheet(EquipmentKindSheet);
    if (kind) {
      onPick(kind);
    }
  };

  if (kinds.length === 0) {
    return (
      <EmptyView
        icon={Router}
        title="Your catalog is empty"
        message="Name a modem or a box once. After that it takes one tap."
        action={{
          label: 'New equipment',
          icon: Plus,
          variant: 'primary',
          onPress: createFirstKind,
        }}
      />
    );
  }
  return (
    <>
      <SectionTitle
        title="Add equipment"
        action={{
          label: 'Catalog',
          onPress: () => navigation.navigate(ROUTES.equipmentCatalog),
        }}
      />
      <WrapRow>
        {kinds.map(kind => (
          <Chip
            key={kind.id}
            label={kind.name}
            accessibilityLabel={`Add ${kind.name}`}
            icon={Plus}
            onPress={() => onPick(kind)}
          />
        ))}
      </WrapRow>
      {hasHint && (
        <Hint>No equipment on this job yet. Tap what you install.</Hint>
      )}
    </>
  );
};

export default EquipmentPicker;
