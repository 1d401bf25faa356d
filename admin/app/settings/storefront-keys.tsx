import { type ReactNode, useState } from "react"
import { Button } from "@/components/ui/button"
import { Screen } from "@/components/ui/screen"
import { Loaded } from "@/components/ui/states"
import { KeysCard, NewKeySheet } from "@/components/website/keys"
import { LinkCard, RareActions } from "@/components/website/link"
import { LinkSteps } from "@/components/website/link-steps"
import { ItemsToCheck, ShortSales } from "@/components/website/problems"
import { t } from "@/lib/i18n"
import { useWebsite } from "@/queries/website"

export default function WebsiteScreen(): ReactNode {
  const query = useWebsite()
  const [issuing, setIssuing] = useState(false)
  const newKey = {
    icon: "add",
    label: t("settings.newKey"),
    onPress: () => setIssuing(true),
  } as const

  return (
    <Screen
      title={t("settings.website")}
      footer={query.data?.website === null ? <Button {...newKey} /> : undefined}
    >
      <Loaded query={query}>
        {({ website, server_url }) =>
          website ? (
            <>
              <LinkCard website={website} />
              <ShortSales sales={website.short_sales} />
              <ItemsToCheck website={website} />
              <KeysCard action={<Button compact look="plain" {...newKey} />} />
              <RareActions website={website} />
            </>
          ) : (
            <>
              <LinkSteps publicUrl={server_url} />
              <KeysCard />
            </>
          )
        }
      </Loaded>
      {issuing && <NewKeySheet onClose={() => setIssuing(false)} />}
    </Screen>
  )
}
