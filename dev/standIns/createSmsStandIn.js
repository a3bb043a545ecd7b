/**
 * An SMS service that reports each message to `onCompose` and resolves to
 * `getResult()`.
 */
const createSmsStandIn = ({getResult, onCompose}) => ({
  composeSms: async (phone, body) => {
    onCompose({phone, body});
    return getResult();
  },
});

export default createSmsStandIn;
