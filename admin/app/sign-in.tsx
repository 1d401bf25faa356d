import { signInSchema } from "@chat-orders/common/schemas/account"
import { fail } from "@chat-orders/common/schemas/fields"
import { Image } from "expo-image"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { z } from "zod"
import mark from "@/assets/mark.png"
import { LanguageChoice } from "@/components/device/language-choice"
import { Button } from "@/components/ui/button"
import { Field } from "@/components/ui/field"
import { FormScroll } from "@/components/ui/keyboard"
import { Notice, WriteNotice } from "@/components/ui/notice"
import { Text } from "@/components/ui/text"
import { useSchemaForm } from "@/lib/form"
import { t } from "@/lib/i18n"
import { signInWords } from "@/lib/words/sign-in"
import { signIn, useSession } from "@/providers/session"
import { type CallFailure, toFailure } from "@/services/failure"
import {
  canChooseServer,
  readServerAddress,
  serverAddress,
} from "@/services/server-address"

const formSchema = signInSchema.extend({
  server: z
    .string()
    .transform(
      (typed, context) =>
        readServerAddress(typed) ?? fail(context, signInWords.badServer),
    ),
})

export default function SignInScreen(): ReactNode {
  const { top, bottom } = useSafeAreaInsets()
  const ended = useSession((state) => state.ended)
  const [failure, setFailure] = useState<CallFailure | null>(null)
  const [choosingServer, setChoosingServer] = useState(!serverAddress())
  const form = useSchemaForm(formSchema, {
    defaultValues: {
      email: ended?.email ?? "",
      password: "",
      server: serverAddress(),
    },
  })

  const handleSubmit = form.handleSubmit(async ({ server, ...credentials }) => {
    setFailure(null)
    try {
      await signIn(server, credentials)
    } catch (error) {
      const problem = toFailure(error)
      setFailure(problem)
      if (canChooseServer && problem.status === 0) setChoosingServer(true)
    }
  })

  return (
    <View role="main" className="flex-1 bg-cream">
      <FormScroll
        footerHeight={64}
        contentContainerStyle={{ paddingBottom: bottom }}
      >
        <View
          className="items-center bg-peach pb-8"
          style={{ paddingTop: top + 16 }}
        >
          <View aria-hidden className="-mb-3">
            <Image source={mark} style={{ width: 128, height: 128 }} />
          </View>
          <Text variant="title" tone="cocoa" heading={1}>
            {t("common.appName")}
          </Text>
          <Text tone="cocoa" className="px-6 text-center">
            {t("signIn.tagline")}
          </Text>
        </View>
        <View className="w-full max-w-md gap-4 self-center px-6 py-8">
          <Text variant="sheetTitle" heading={2} className="text-center">
            {t("signIn.title")}
          </Text>
          {ended && !failure && (
            <Notice
              message={t(ended.removed ? "signIn.removed" : "signIn.expired")}
            />
          )}
          <Field
            control={form.control}
            name="email"
            kind="email"
            label={t("signIn.email")}
            autoComplete="username"
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus("password")}
          />
          <Field
            control={form.control}
            name="password"
            kind="password"
            label={t("signIn.password")}
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={() => handleSubmit()}
          />
          {choosingServer && (
            <Field
              control={form.control}
              name="server"
              kind="url"
              label={t("signIn.server")}
              placeholder="https://orders.example.com"
            />
          )}
          <WriteNotice write={{ failure, retry: handleSubmit }} />
          <Button
            look="caramel"
            label={t("signIn.title")}
            busy={form.formState.isSubmitting}
            onPress={handleSubmit}
            className="mt-2"
          />
          <Text variant="caption" tone="muted-strong" className="text-center">
            {t("signIn.forgot")}
          </Text>
          <LanguageChoice className="justify-center" />
          {canChooseServer && !choosingServer && (
            <Button
              compact
              look="plain"
              icon="server-outline"
              label={t("signIn.changeServer", { host: serverAddress() })}
              onPress={() => setChoosingServer(true)}
            />
          )}
        </View>
      </FormScroll>
    </View>
  )
}
