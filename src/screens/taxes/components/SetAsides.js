import Amount from '~components/base/Amount';
import Badge from '~components/feedback/Badge';
import ListCard from '~components/layout/ListCard';
import ListRow from '~components/layout/ListRow';
import SectionTitle from '~components/layout/SectionTitle';
import {useDialog} from '~context/DialogContext';
import {formatFullDate} from '~domain/dateFormat';
import {countDaysBetween} from '~domain/period';
import {findNextTaxPeriod} from '~domain/tax';
import {formatCount} from '~domain/text';
import {useToday} from '~hooks/useClock';
import SetAsideSheet from './SetAsideSheet';

const SetAsides = ({setAsides, percent}) => {
  const today = useToday();
  const {openSheet} = useDialog();
  const nextDueAt = findNextTaxPeriod(today).dueAt;
  const dayCount = countDaysBetween(today, nextDueAt);
  return (
    <>
      <SectionTitle
        title="Set aside by due date"
        action={{
          label: `Change ${percent}%`,
          onPress: () => openSheet(SetAsideSheet, {percent}),
        }}
      />
      <ListCard>
        {setAsides.map(({label, dueAt, cents}) => (
          <ListRow
            key={label}
            title={label}
            subtitle={`Due ${formatFullDate(dueAt)}`}
            value={
              <>
                <Amount cents={cents} />
                {dueAt === nextDueAt && (
                  <Badge
                    tone="warning"
                    label={
                      dayCount === 0
                        ? 'Due today'
                        : `In ${formatCount(dayCount, 'day')}`
                    }
                  />
                )}
              </>
            }
          />
        ))}
      </ListCard>
    </>
  );
};

export default SetAsides;
