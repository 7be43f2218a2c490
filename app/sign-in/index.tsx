import { useRouter } from "expo-router";
import { Platform, View } from "react-native";
import { SignInForm } from "@/components/account/SignInForm";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Callout } from "@/components/ui/Callout";
import { Glyph } from "@/components/ui/Glyph";
import { Row, Words } from "@/components/ui/Layout";
import { themedStyles } from "@/components/ui/themedStyles";
import { CORNER, SPACE } from "@/constants/tokens";
import { useEndedSession, useSessionStore, useSignInApi } from "@/context/SessionContext";
import { useEnterAppOnceSignedIn } from "@/hooks/account/useEnterApp";
import { useSignInForm } from "@/hooks/account/useSignInForm";

// In a browser the link has no aria-label, so that only the field is labeled "password".
const NAMED_BY_ITS_TEXT = Platform.select({ web: { "aria-label": undefined } });

export default function SignInRoute() {
  useEnterAppOnceSignedIn();
  const router = useRouter();
  const api = useSignInApi();
  const { begin } = useSessionStore();
  const ended = useEndedSession();
  const form = useSignInForm(["email", "password"], ({ email, password }) =>
    api.login({ email, password }).then(begin)
  );

  const intro = ended ? (
    <Callout
      urgent
      message={
        ended.wasDeleted
          ? `The account ${ended.user.email} was deleted, so its tags, templates and send history are gone from this phone too. Your contacts are as they were.`
          : "Your session has ended. Nothing is lost: sign in again to go on."
      }
    />
  ) : (
    <Welcome />
  );

  const alternatives = (
    <>
      <ActionButton
        kind="second"
        label="Get a one-time link"
        onPress={() => router.navigate("/sign-in/link")}
      />
      <ActionButton
        kind="second"
        label="Create an account"
        onPress={() => router.navigate("/sign-in/new")}
      />
    </>
  );

  return (
    <SignInForm {...form} {...{ intro, alternatives }} title="Sign in" submitLabel="Sign in">
      <ActionButton
        kind="link"
        label="Forgot your password?"
        {...NAMED_BY_ITS_TEXT}
        onPress={() => router.navigate("/sign-in/reset")}
      />
    </SignInForm>
  );
}

function Welcome() {
  const styles = useStyles();
  return (
    <Row wrap gap="md" style={styles.card}>
      <View style={styles.mark}>
        <Glyph name="tag-multiple-outline" size={28} tone="onAccent" />
      </View>
      <Words>
        <AppText strong>Group Texting</AppText>
        <AppText size="secondary" tone="muted">
          Tag your people, then text each one by name.
        </AppText>
      </Words>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    rowGap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: CORNER.lg,
    backgroundColor: palette.tint
  },
  mark: { padding: SPACE.sm, borderRadius: CORNER.md, backgroundColor: palette.accent }
}));
