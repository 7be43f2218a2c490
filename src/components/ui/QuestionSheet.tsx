import type { ReactNode } from "react";
import { ActionButton, type ActionButtonProps } from "./ActionButton";
import { AppText } from "./AppText";
import { Sheet } from "./Sheet";

interface QuestionSheetProps {
  title: string;
  message: string;
  /** The safe answer first, and a destructive one last. */
  answers: readonly ActionButtonProps[];
  onClose: () => void;
  children?: ReactNode;
}

export function QuestionSheet({ title, message, answers, onClose, children }: QuestionSheetProps) {
  const buttons = answers.map((answer) => <ActionButton key={answer.label} {...answer} />);
  return (
    <Sheet title={title} onClose={onClose} footer={buttons}>
      <AppText tone="muted">{message}</AppText>
      {children}
    </Sheet>
  );
}
