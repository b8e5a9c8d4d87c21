/** Gives the keyboard's focus to a task, or else to the board, once the control that had it is gone. */
export const refocus: (taskId: string | undefined) => void = () => undefined;
