import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { Heading } from "@/components/ui/Heading";
import { Row, Words } from "@/components/ui/Layout";

interface AddresseeProps {
  name: string;
  number?: string;
  /** Pills or a button, at the end of the line. */
  children?: ReactNode;
}

export function Addressee({ name, number, children }: AddresseeProps) {
  return (
    <Row wrap gap="xs">
      <Words>
        <Heading>{name}</Heading>
        {number ? (
          <AppText size="secondary" tone="muted">
            {number}
          </AppText>
        ) : null}
      </Words>
      {children}
    </Row>
  );
}
