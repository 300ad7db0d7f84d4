import { create } from 'zustand';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

interface FeedbackState {
  confirmation: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
  snackbarMessage: SnackbarMessage | null;
}

export const useFeedbackStore = create<FeedbackState>(() => ({
  confirmation: null,
  snackbarMessage: null,
}));

/** Opens the confirmation dialog. Resolves to true only if the user confirms. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) => {
    useFeedbackStore.setState({ confirmation: { ...confirmation, resolve } });
  });
}

export function resolveConfirmation(isConfirmed: boolean): void {
  useFeedbackStore.getState().confirmation?.resolve(isConfirmed);
  useFeedbackStore.setState({ confirmation: null });
}

export function showSnackbar(text: string, action?: SnackbarMessage['action']): void {
  useFeedbackStore.setState({ snackbarMessage: { text, action } });
}

export function hideSnackbar(): void {
  useFeedbackStore.setState({ snackbarMessage: null });
}
