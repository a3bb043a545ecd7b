import PhoneNumberSheet from '~components/jobs/PhoneNumberSheet';
import {useDialog} from '~context/DialogContext';
import {useServices} from '~context/ServicesContext';
import {useToast} from '~context/ToastContext';
import {updateJob} from '~redux/slices/jobsSlice';
import useSave from './useSave';

/**
 * Returns `textCustomer(job, body)`, which resolves to the composer's result.
 */
const useCustomerSms = () => {
  const {sms, clipboard} = useServices();
  const {openSheet} = useDialog();
  const {showToast} = useToast();
  const save = useSave();

  const requestPhoneNumber = job =>
    openSheet(PhoneNumberSheet, {
      savePhoneNumber: (customerPhone, showError) =>
        save(updateJob({jobId: job.id, changes: {customerPhone}}), showError),
    });

  return async (job, body) => {
    const phoneNumber = job.customerPhone || (await requestPhoneNumber(job));
    if (!phoneNumber) {
      return 'cancelled';
    }
    const result = await sms.composeSms(phoneNumber, body);
    if (result === 'unavailable') {
      clipboard.copyText(body);
      showToast('SMS not available — message copied', {tone: 'info'});
    }
    return result;
  };
};

export default useCustomerSms;
