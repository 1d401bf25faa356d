import { limits } from "@chat-orders/common/rules/limits"
import { stockCountField } from "@chat-orders/common/schemas/product"
import type { ImportReport } from "@chat-orders/common/schemas/product-import"
import { type ReactNode, useState } from "react"
import { z } from "zod"
import { SubmitFooter } from "@/components/forms/form-frames"
import {
  changesIn,
  ImportReportList,
} from "@/components/products/import-report"
import { Button } from "@/components/ui/button"
import { Field } from "@/components/ui/field"
import { Notice, WriteNotice } from "@/components/ui/notice"
import { Screen } from "@/components/ui/screen"
import { SectionCard, SettingsRow } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { displayCount, typedCountField } from "@/lib/counts"
import { pickFile } from "@/lib/files"
import { useSchemaForm } from "@/lib/form"
import { t } from "@/lib/i18n"
import { useStack } from "@/lib/navigation"
import type { PickedFile } from "@/lib/picked-file"
import { useImportFile } from "@/queries/catalogue"

const MEGABYTES = String(limits.importBytes / 2 ** 20)

const openingSchema = z.object({
  opening_stock: typedCountField(stockCountField).optional(),
})

type Reading = { file: PickedFile; report: ImportReport; applied: boolean }

type StepProps = { onRead: (reading: Reading) => void }

function ChooseFile({ onRead }: StepProps): ReactNode {
  const [tooLarge, setTooLarge] = useState(false)
  const preview = useImportFile({
    inline: true,
    onDone: (report, { file }) => onRead({ file, report, applied: false }),
  })

  async function handleChoose(): Promise<void> {
    const file = await pickFile()
    if (!file) return
    const oversized = (file.size ?? 0) > limits.importBytes
    setTooLarge(oversized)
    if (oversized) preview.reset()
    else preview.run({ file, apply: false })
  }

  return (
    <Screen
      title={t("products.importTitle")}
      footer={
        <>
          {tooLarge && (
            <Notice
              kind="danger"
              message={t("products.tooLarge", { megabytes: MEGABYTES })}
            />
          )}
          <WriteNotice write={preview} />
          <Button
            icon="document-text-outline"
            label={t("products.chooseFile")}
            busy={preview.pending}
            onPress={handleChoose}
          />
        </>
      }
    >
      <SectionCard ruled title={t("products.accepted")}>
        <SettingsRow
          icon="cart-outline"
          title={t("products.exports")}
          caption={t("products.exportsCaption")}
        />
        <SettingsRow
          icon="grid-outline"
          title={t("products.sheet")}
          caption={t("products.sheetCaption")}
        />
      </SectionCard>
      <Text variant="caption">
        {t("products.importPromise", {
          megabytes: MEGABYTES,
          rows: displayCount(limits.importRows),
        })}
      </Text>
    </Screen>
  )
}

function ApplyFooter({
  reading: { file, report },
  onRead,
}: StepProps & { reading: Reading }): ReactNode {
  const asksForCount = report.without_stock > 0
  const form = useSchemaForm(openingSchema, {
    defaultValues: asksForCount ? { opening_stock: "" } : {},
  })
  const apply = useImportFile({
    form,
    inline: true,
    onDone: (outcome) => onRead({ file, report: outcome, applied: true }),
  })
  const count = changesIn(report)

  return (
    <>
      {asksForCount && (
        <>
          <Text variant="caption" tone="body">
            {t("products.withoutStock", { count: report.without_stock })}
          </Text>
          <Field
            control={form.control}
            name="opening_stock"
            kind="digits"
            label={t("products.openingStock")}
          />
        </>
      )}
      <SubmitFooter
        write={apply}
        submitLabel={t("products.apply", { count })}
        onSubmit={form.handleSubmit((options) =>
          apply.run({ file, apply: true, ...options }),
        )}
      />
    </>
  )
}

export default function ImportScreen(): ReactNode {
  const navigation = useStack()
  const [reading, setReading] = useState<Reading>()
  if (!reading) return <ChooseFile onRead={setReading} />

  const { file, report, applied } = reading
  const handleRestart = (): void => setReading(undefined)
  const footer = applied ? (
    <Button
      label={t("products.seeProducts")}
      onPress={() => navigation.popTo("Products")}
    />
  ) : changesIn(report) > 0 ? (
    <ApplyFooter reading={reading} onRead={setReading} />
  ) : (
    <Button label={t("products.chooseAnother")} onPress={handleRestart} />
  )

  return (
    <Screen
      title={t("products.importTitle")}
      layout="fixed"
      onBack={applied ? undefined : handleRestart}
      footer={footer}
    >
      <ImportReportList
        key={String(applied)}
        fileName={file.name}
        report={report}
        applied={applied}
      />
    </Screen>
  )
}
