/** Whether a user may lock and unlock the dispensers that they can see. */
export const mayControl = ({ role, canControl }) => role === 'admin' || Boolean(canControl);
