import { shopInputSchema } from "@chat-orders/common/schemas/shop"
import { languages, type Wording } from "@chat-orders/common/words/language"
import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useController } from "react-hook-form"
import { View } from "react-native"
import { finishing, FormScreen, useExit } from "@/components/forms/form-frames"
import { PictureField } from "@/components/forms/picture-field"
import { byLabel, useEdits } from "@/components/forms/use-edits"
import { RegionField } from "@/components/settings/region-field"
import { Chip, ChoiceGroup } from "@/components/ui/choices"
import { Field } from "@/components/ui/field"
import { SectionCard } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useSchemaForm } from "@/lib/form"
import { t } from "@/lib/i18n"
import { useShop } from "@/providers/member"
import { useEditShop } from "@/queries/shop"

const OWN_NAMES: Wording = { en: "English", th: "ไทย" }
const REGION_FIELDS = ["country", "time_zone", "currency"] as const

export default function ShopProfileScreen(): ReactNode {
  const navigation = useNavigation()
  const shop = useShop()
  const { leaving, leave } = useExit()
  const form = useSchemaForm(shopInputSchema, {
    defaultValues: { ...shop, contact_phone: shop.contact_phone ?? "" },
  })
  const { control } = form
  const { isDirty, dirtyFields } = form.formState
  const logo = useController({ control, name: "logo_url" }).field
  const language = useController({ control, name: "language" }).field
  const labelled = byLabel({
    name: t("settings.shopName"),
    contact_email: t("settings.contactEmail"),
    contact_phone: t("settings.contactPhone"),
    language: t("settings.language"),
  })
  const edits = useEdits(shop, dirtyFields, (field, value) =>
    field === "logo_url" ? t("settings.logo") : labelled(field, value),
  )
  // A fixed currency is reported by the button, since its field may be out of view.
  const save = useEditShop({
    inline: true,
    onFailure: edits.onFailure,
    onDone: finishing(() => leave(navigation.goBack)),
  })

  return (
    <FormScreen
      title={t("settings.profile")}
      dirty={isDirty && !leaving}
      write={edits.showing(save)}
      onSubmit={form.handleSubmit((fields) => save.run(edits.patchOf(fields)))}
    >
      <SectionCard title={t("settings.shownToCustomers")}>
        <PictureField
          label={t("settings.logo")}
          url={logo.value}
          onChange={logo.onChange}
        />
        <Field control={control} name="name" label={t("settings.shopName")} />
        <Field
          control={control}
          name="contact_email"
          kind="email"
          label={t("settings.contactEmail")}
          hint={t("settings.contactEmailHint")}
        />
        <Field
          optional
          control={control}
          name="contact_phone"
          kind="phone"
          label={t("settings.contactPhone")}
        />
        <View>
          <Text variant="caption" weight="medium" tone="body">
            {t("settings.language")}
          </Text>
          <ChoiceGroup
            label={t("settings.language")}
            className="flex-row gap-2"
          >
            {languages.map((code) => (
              <Chip
                key={code}
                label={OWN_NAMES[code]}
                chosen={code === language.value}
                onPress={() => language.onChange(code)}
              />
            ))}
          </ChoiceGroup>
        </View>
      </SectionCard>
      <SectionCard title={t("settings.region")}>
        {REGION_FIELDS.map((name) => (
          <RegionField key={name} control={control} name={name} />
        ))}
      </SectionCard>
    </FormScreen>
  )
}
