export type PracticeAction = "send" | "cancel";

export interface PracticeSheetProps {
  numbers: string[];
  body: string;
  onClose(action: PracticeAction): void;
}
