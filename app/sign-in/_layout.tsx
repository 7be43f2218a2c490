import { Stack } from "expo-router";
import { TypedEmailProvider } from "@/context/TypedEmailContext";
import { useStackOptions } from "@/hooks/shell/useStackOptions";

export default function SignInLayout() {
  const stackOptions = useStackOptions();
  return (
    <TypedEmailProvider>
      <Stack screenOptions={stackOptions} />
    </TypedEmailProvider>
  );
}
