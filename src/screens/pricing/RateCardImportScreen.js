import {ROUTES} from '~constants/routes';
import FileError from '~domain/FileError';
import {parseRateCard} from '~domain/rateCard';
import TableImportScreen from '~screens/import/TableImportScreen';

const RateCardImportScreen = ({navigation}) => {
  const openReview = text => {
    const rateCard = parseRateCard(text);
    const tableError = rateCard.errors.find(error => error.rowNumber === null);
    if (tableError) {
      throw new FileError(tableError.message);
    }
    navigation.navigate(ROUTES.rateCardReview, {rateCard});
  };

  return (
    <TableImportScreen
      title="Import a rate card"
      subtitle="You review it before anything is saved"
      placeholder={'Installation $45\nExtra outlet $10\nWall fish $25'}
      hint="One price a line, or a CSV or TSV file with a name and a pay column. A kind column can say “job type” or “task”."
      onRead={openReview}
    />
  );
};

export default RateCardImportScreen;
