import { limits } from "@chat-orders/common/rules/limits"
import { stockCountField } from "@chat-orders/common/schemas/product"
import type { ImportReport } from "@chat-orders/common/schemas/product-import"
import { type ReactNode, useState } from "react"
import { z } from "zod"
import { SubmitFooter } from "@/components/forms/form-frames"
import { changesIn, ReportList } from "@/components/products/import/report-list"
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
import { useImportFile, usePreviewFile } from "@/queries/catalogue"
import type { Write } from "@/queries/write"
import type { FileImport } from "@/services/catalogue"

const MEGABYTES = String(limits.importBytes / 2 ** 20)

const openingSchema = z.object({
  opening_stock: typedCountField(stockCountField).optional(),
})

const PLATFORMS = {
  shopify: "Shopify",
  woocommerce: "WooCommerce",
  shopee: "Shopee",
  lazada: "Lazada",
  tiktok: "TikTok Shop",
  loyverse: "Loyverse",
  sheet: "",
}

/** A request, and what the server made of it. */
type Reading = FileImport & { report: ImportReport }

function ChooseFile({ preview }: { preview: Write<FileImport> }): ReactNode {
  const [tooLarge, setTooLarge] = useState(false)

  async function handleChoose(): Promise<void> {
    const file = await pickFile()
    if (!file) return
    const oversized = (file.size ?? 0) > limits.importBytes
    setTooLarge(oversized)
    if (oversized) preview.reset()
    else preview.run({ file, answers: {} })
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
        <SettingsRow
          icon="clipboard-outline"
          title={t("products.countFile")}
          caption={t("products.countFileCaption")}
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

type ApplyFooterProps = {
  reading: Reading
  onApplied: (reading: Reading) => void
}

function ApplyFooter({
  reading: { file, answers, report },
  onApplied,
}: ApplyFooterProps): ReactNode {
  const asksForCount = report.without_stock > 0
  const form = useSchemaForm(openingSchema, {
    defaultValues: asksForCount ? { opening_stock: "" } : {},
  })
  const apply = useImportFile({
    form,
    inline: true,
    onDone: (outcome, request) => onApplied({ ...request, report: outcome }),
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
          apply.run({ file, answers, apply: true, ...options }),
        )}
      />
    </>
  )
}

export default function ImportScreen(): ReactNode {
  const navigation = useStack()
  const [reading, setReading] = useState<Reading>()
  const preview = usePreviewFile({
    inline: true,
    onDone: (report, request) => setReading({ ...request, report }),
  })
  if (!reading) return <ChooseFile preview={preview} />

  const { file, answers, report, apply: applied = false } = reading

  function handleRestart(): void {
    preview.reset()
    setReading(undefined)
  }

  function nextStep(current: Reading): ReactNode {
    if (applied) {
      return (
        <Button
          label={t("products.seeProducts")}
          onPress={() => navigation.popTo("Products")}
        />
      )
    }
    if (report.questions.length === 0 && changesIn(report) > 0) {
      return (
        <ApplyFooter
          key={report.without_stock}
          reading={current}
          onApplied={setReading}
        />
      )
    }
    return (
      <Button
        look="outlined"
        busy={preview.pending}
        label={t(
          preview.pending ? "products.reading" : "products.chooseAnother",
        )}
        onPress={handleRestart}
      />
    )
  }

  return (
    <Screen
      title={t("products.importTitle")}
      subtitle={[PLATFORMS[report.source], file.name]
        .filter(Boolean)
        .join(" · ")}
      layout="fixed"
      onBack={applied ? undefined : handleRestart}
      footer={
        <>
          <WriteNotice write={preview} />
          {nextStep(reading)}
        </>
      }
    >
      <ReportList
        key={String(applied)}
        report={report}
        answers={answers}
        applied={applied}
        onAnswer={(next) => preview.run({ file, answers: next })}
      />
    </Screen>
  )
}
