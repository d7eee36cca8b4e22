export const ADD_CANCELLED_WITH_FIRST_HALF = `
ALTER TABLE BlockOccurrence ADD COLUMN cancelledWithFirstHalf INTEGER NOT NULL DEFAULT 0
  CHECK (cancelledWithFirstHalf IN (0, cancelled AND NOT cancelledByDayOff));
`;
