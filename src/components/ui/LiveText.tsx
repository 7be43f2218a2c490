import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";
import { AppText, type AppTextProps } from "./AppText";

interface LiveTextProps extends AppTextProps {
  children: string;
  /** Spoken when it first appears too, as an error or a notice should be. */
  urgent?: boolean;
}

/** Text that a screen reader speaks whenever it changes: by role in a browser, by call on a phone. */
export function LiveText({ urgent = false, children, ...rest }: LiveTextProps) {
  const spoken = useRef(urgent ? "" : children);

  useEffect(() => {
    if (children !== spoken.current && children !== "") {
      AccessibilityInfo.announceForAccessibility(children);
    }
    spoken.current = children;
  }, [children]);

  return (
    <AppText role={urgent ? "alert" : "status"} {...rest}>
      {children}
    </AppText>
  );
}
