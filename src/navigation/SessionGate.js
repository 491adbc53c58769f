import {useEffect, useState} from 'react';
import {useServices} from '../context/ServicesContext';
import {UserSessionContext} from '../context/UserSessionContext';
import {useStore} from '../hooks/useStore';
import {LaunchScreen} from '../screens/auth/LaunchScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {TenantGate} from './TenantGate';

const STORAGE_PROBLEM = "Firmstead couldn't read what is saved on this phone.";

function SignedInApp({userId}) {
  const {authSession, createSessionForUser} = useServices();
  const [attemptNumber, setAttemptNumber] = useState(1);
  const [{session, problem}, setStartResult] = useState({});

  useEffect(() => {
    const newSession = createSessionForUser(userId);
    newSession.startSession().then(
      () => setStartResult({session: newSession}),
      () => setStartResult({problem: STORAGE_PROBLEM}),
    );
    return () => {
      const isSignedOut = authSession.store.getState().userId !== userId;
      newSession.stopSession({shouldClearCache: isSignedOut});
    };
  }, [attemptNumber, authSession, createSessionForUser, userId]);

  if (!session) {
    return <LaunchScreen problem={problem} onRetry={() => setAttemptNumber(attemptNumber + 1)} />;
  }
  return (
    <UserSessionContext value={session}>
      <TenantGate />
    </UserSessionContext>
  );
}

/** Shows Sign-in, or the app of the signed-in user. */
export function SessionGate() {
  const {isRestored, userId} = useStore(useServices().authSession.store);
  if (!isRestored) {
    return <LaunchScreen />;
  }
  return userId ? <SignedInApp key={userId} userId={userId} /> : <SignInScreen />;
}
