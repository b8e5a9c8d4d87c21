/** A phone has no tab to close; going back is the navigator's to guard. */
export const useLeaveWarning: (active: boolean) => void = () => {};
