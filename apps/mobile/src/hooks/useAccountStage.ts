import { useEffect } from "react";
import { selectWorkspace, updateUser } from "../redux/authSlice";
import { useAppDispatch, useAppSelector } from "../redux/hooks";
import { useAccount } from "./useAccount";

type AccountStage = "signedOut" | "profile" | "loading" | "workspace" | "ready";

/** Says which screens the root navigator offers, and keeps the stored session in step with `/me`. */
export function useAccountStage(): AccountStage {
  const dispatch = useAppDispatch();
  const { user, workspaceId, isTokenExpired } = useAppSelector((state) => state.auth);
  const { data } = useAccount();
  const account = data?.user.id === user?.id ? data : undefined;

  const serverUser = account?.user;
  useEffect(() => {
    if (serverUser) dispatch(updateUser(serverUser));
  }, [dispatch, serverUser]);

  const onlyWorkspace =
    workspaceId === null && account?.workspaces.length === 1 ? account.workspaces[0] : undefined;
  useEffect(() => {
    if (onlyWorkspace) dispatch(selectWorkspace(onlyWorkspace.id));
  }, [dispatch, onlyWorkspace]);

  if (!user || isTokenExpired) return "signedOut";
  if (!account || onlyWorkspace) return "loading";
  if (user.displayName === "") return "profile";
  return account.workspaces.some(({ id }) => id === workspaceId) ? "ready" : "workspace";
}
