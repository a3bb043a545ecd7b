import Badge from '~components/feedback/Badge';
import {STATUS_LABELS} from '~domain/jobStatus';
import {joinDetails} from '~domain/text';

const STATUS_TONES = {
  scheduled: 'muted',
  onRoute: 'info',
  onJob: 'warning',
  completed: 'success',
  cancelled: 'danger',
};

const JobStatusBadge = ({status, detail}) => (
  <Badge
    label={joinDetails(STATUS_LABELS[status], detail)}
    tone={STATUS_TONES[status]}
  />
);

export default JobStatusBadge;
