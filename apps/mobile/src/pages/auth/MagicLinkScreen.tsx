import type { SignInResult } from "@hazroom/domain/schemas/account";
import { type ReactElement, useEffect, useState } from "react";
import { signIn } from "../../auth/sessionThunks";
import type { ScreenProps } from "../../domain/navigation";
import { useAppDispatch } from "../../redux/hooks";
import { MagicLinkPrompt } from "./MagicLinkPrompt";

export function MagicLinkScreen({ route, navigation }: ScreenProps<"MagicLink">): ReactElement {
  const dispatch = useAppDispatch();
  const { email = "", code = "" } = route.params ?? {};
  const [isFinished, setIsFinished] = useState(false);

  // An effect, because the navigator offers the signed-in screens only after the next render.
  useEffect(() => {
    const [name] = navigation.getState().routeNames;
    if (isFinished && name) navigation.reset({ index: 0, routes: [{ name }] });
  }, [isFinished, navigation]);

  async function startSession(result: SignInResult): Promise<void> {
    await dispatch(signIn(result));
    setIsFinished(true);
  }

  // The key discards the outcome of one link when a second one arrives.
  return (
    <MagicLinkPrompt
      key={code}
      credentials={{ email, code }}
      onSignedIn={startSession}
      onCancel={() => setIsFinished(true)}
    />
  );
}
