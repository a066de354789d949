import { endpoints, invalidInput, isRefusal, refuse, type County } from "@county-revenue/core";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useApi, useBeginSession, useCounty, useOnline, useSessionState } from "@/context/SessionContext";
import { errorMessage } from "@/lib/errorMessage";
import { useForm, type Form } from "@/lib/hooks/useForm";
import type { Tone } from "@/lib/theme";

type SignInController = {
  county: County | undefined;
  /** Where the code went. Until then the screen asks for the email. */
  sentTo: string | undefined;
  notice: { message: string; tone: Tone } | undefined;
  emailForm: Form<{ email: string }>;
  codeForm: Form<{ code: string }>;
  resending: boolean;
  resend: () => void;
  changeEmail: () => void;
};

export function useSignInController(): SignInController {
  const { t } = useTranslation();
  const api = useApi();
  const begin = useBeginSession();
  const county = useCounty();
  const online = useOnline();
  const state = useSessionState();
  const previous = state.status === "signedOut" ? state : undefined;
  const [sentTo, setSentTo] = useState<string>();

  const emailForm = useForm({
    initial: { email: previous?.email ?? "" },
    schema: endpoints.requestCode.input,
    onSubmit: async ({ email }) => {
      await api.requestCode({ email });
      setSentTo(email);
    },
  });

  const resending = useMutation({ mutationFn: () => api.requestCode(emailForm.values) });

  const codeForm = useForm({
    initial: { code: "" },
    schema: endpoints.verifyCode.input,
    toInput: ({ code }) => ({ email: sentTo, code }),
    onSubmit: async (input) => {
      resending.reset();
      try {
        await begin(await api.verifyCode(input));
      } catch (error) {
        throw isRefusal(error) && error.code === "invalid_code" ? invalidInput("code", error.message) : error;
      }
    },
  });

  function notice(): SignInController["notice"] {
    const failure = emailForm.error ?? codeForm.error ?? (resending.error && errorMessage(resending.error));
    if (failure) return { tone: "bad", message: failure };
    if (!online) return { tone: "warning", message: t("signIn.offline") };
    if (resending.isSuccess) return { tone: "good", message: t("signIn.resent") };
    if (sentTo) return undefined;
    if (previous?.reason === "disabled") return { tone: "bad", message: refuse("account_disabled").message };
    if (previous?.reason === "ended") return { tone: "accent", message: t("signIn.sessionEnded") };
    return undefined;
  }

  return {
    county,
    sentTo,
    notice: notice(),
    emailForm,
    codeForm,
    resending: resending.isPending,
    resend() {
      codeForm.reset();
      resending.mutate();
    },
    changeEmail() {
      codeForm.reset();
      resending.reset();
      setSentTo(undefined);
    },
  };
}
