export const ACCEPTED = { status: 'accepted' };
export const DUPLICATE = { status: 'duplicate' };

export const refused = (reason) => ({ status: 'refused', reason });

export const unknownPump = (pump) => `pump ${pump} is not set up at this site`;

/** Wraps a handler of `(dispenser, event)`, refusing the event if its pump is unknown. */
export const onPump = (batch, handle) => (event) =>
  batch.pumps.has(event.pump) ? handle(batch.pumps.get(event.pump), event) : refused(unknownPump(event.pump));
