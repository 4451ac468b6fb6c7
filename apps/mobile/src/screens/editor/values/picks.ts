/** How many a voter may pick unless the organizer says otherwise. One would be a single choice. */
export const usualPicks = (seats: number = 1): number => Math.max(2, seats);
