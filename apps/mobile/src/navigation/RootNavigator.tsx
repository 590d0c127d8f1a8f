import type { ReactNode } from "react";
import { useAuth } from "../auth/auth-context";
import { AcceptInviteScreen } from "../features/sign-in/AcceptInviteScreen";
import { CodeEntryScreen } from "../features/sign-in/CodeEntryScreen";
import { SignInScreen } from "../features/sign-in/SignInScreen";
import { ModalLayer } from "../ui/ModalLayer";
import { SignedInApp } from "./SignedInApp";
import { Stack, StackNavigator } from "./StackNavigator";

export function RootNavigator(): ReactNode {
  const { session, inviteCode, setInviteCode } = useAuth();

  function closeInvite(): void {
    setInviteCode(null);
  }

  return (
    <>
      {session ? (
        <SignedInApp key={session.sessionId} session={session} />
      ) : (
        <SignInNavigator />
      )}
      {inviteCode !== null && (
        <ModalLayer onRequestClose={closeInvite}>
          <AcceptInviteScreen
            key={inviteCode}
            linkedCode={inviteCode}
            onClose={closeInvite}
          />
        </ModalLayer>
      )}
    </>
  );
}

function SignInNavigator(): ReactNode {
  return (
    <StackNavigator>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    </StackNavigator>
  );
}
