export function RootNavigator(): ReactNode {
  const { session, inviteCode, setInviteCode } = useAuth();

  function closeInvite(): void {
    setInviteCode(null);
  }

  return (
    <>
      {session ? <SignedInApp key={session.sessionId} session={session} /> : <SignInNavigator />}
      {inviteCode !== null && (
        <ModalLayer animationType="slide" onRequestClose={closeInvite}>
          <AcceptInviteScreen key={inviteCode} linkedCode={inviteCode} onClose={closeInvite} />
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
