import {
  Body,
  Button,
  Column,
  Container,
  Head,
  Heading,
  Html,
  Img,
  Link,
  Row,
  Section,
  Text,
} from "@react-email/components"
import type { CSSProperties, ReactNode } from "react"
import { palette } from "@chat-orders/common/look/palette"
import type { Letter } from "./letter"

// Inline, since many mail programs drop style sheets.
const line = { margin: 0, fontSize: 16, lineHeight: "25px" }
const caption = {
  ...line,
  fontSize: 14,
  lineHeight: "22px",
  color: palette["muted-strong"],
}
const strong = { ...line, fontSize: 18, lineHeight: "28px", fontWeight: 600 }
const styles = {
  body: {
    margin: 0,
    backgroundColor: palette.cream,
    color: palette.ink,
    fontFamily:
      'Inter, "Noto Sans Thai", -apple-system, "Segoe UI", Tahoma, sans-serif',
    wordBreak: "break-word",
  },
  column: { maxWidth: 544 },
  card: { padding: 16, borderRadius: 12, backgroundColor: palette.card },
  title: {
    ...strong,
    marginBottom: 8,
    fontSize: 22,
    lineHeight: "34px",
    color: palette.cocoa,
  },
  button: {
    display: "block",
    marginTop: 16,
    padding: "14px 16px",
    borderRadius: 8,
    backgroundColor: palette.caramel,
    color: palette["on-caramel"],
    fontSize: 16,
    fontWeight: 600,
    textAlign: "center",
  },
  link: { ...caption, color: palette.cocoa, textDecorationLine: "underline" },
  thumbnail: {
    width: 48,
    height: 48,
    borderRadius: 8,
    backgroundColor: palette.cream,
    objectFit: "cover",
  },
  amount: { paddingLeft: 12, textAlign: "right", whiteSpace: "nowrap" },
  ruled: {
    marginTop: 12,
    paddingTop: 12,
    borderTop: `1px solid ${palette.rule}`,
  },
} satisfies Record<string, CSSProperties>

function Panel({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row style={{ marginTop: 16 }}>
      <Column style={styles.card}>{children}</Column>
    </Row>
  )
}

function Thumbnail({ src }: { src?: string }): ReactNode {
  return (
    <Column style={{ width: 60 }}>
      {src ? (
        <Img src={src} alt="" width={48} height={48} style={styles.thumbnail} />
      ) : (
        <div style={styles.thumbnail} />
      )}
    </Column>
  )
}

function Band({ name, logo }: Letter["shop"]): ReactNode {
  return (
    <Section style={{ padding: 16, backgroundColor: palette.peach }}>
      <Row style={styles.column}>
        {logo && <Thumbnail src={logo} />}
        <Column style={{ ...strong, fontSize: 20, color: palette.cocoa }}>
          {name}
        </Column>
      </Row>
    </Section>
  )
}

function Bill({ order, items, sums }: Letter): ReactNode {
  const pictured = items.some((item) => item.picture)
  return (
    <Panel>
      <Heading as="h2" style={strong}>
        {order.heading}
      </Heading>
      <Text style={caption}>{order.date}</Text>
      {items.map(({ label, picture, each, amount }, index) => (
        <Row key={index} style={{ marginTop: 12 }}>
          {pictured && <Thumbnail src={picture} />}
          <Column>
            <Text style={line}>{label}</Text>
            <Text style={caption}>{each}</Text>
          </Column>
          <Column style={{ ...line, ...styles.amount, verticalAlign: "top" }}>
            {amount}
          </Column>
        </Row>
      ))}
      {sums.flatMap((rows) =>
        rows.map(({ label, amount }, index) => {
          const last = index === rows.length - 1
          const type = last ? strong : line
          return (
            <Row
              key={label}
              style={last || index === 0 ? styles.ruled : { marginTop: 4 }}
            >
              <Column style={type}>{label}</Column>
              <Column style={{ ...type, ...styles.amount }}>{amount}</Column>
            </Row>
          )
        }),
      )}
    </Panel>
  )
}

function Details({ details }: Letter): ReactNode {
  return (
    <Panel>
      {details.map(({ label, lines, link }, index) => (
        <Section key={label} style={index > 0 ? styles.ruled : undefined}>
          <Text style={caption}>{label}</Text>
          {lines.map((text, row) => (
            <Text key={row} style={line}>
              {text}
            </Text>
          ))}
          {link && (
            <Link href={link.url} style={styles.link}>
              {link.label}
            </Link>
          )}
        </Section>
      ))}
    </Panel>
  )
}

/** The link comes before the items, since mail programs cut long emails short. */
export function OrderLetter(letter: Letter): ReactNode {
  const { shop, link } = letter
  return (
    <Html lang={letter.language}>
      <Head>
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <title>{letter.subject}</title>
      </Head>
      <Body style={styles.body}>
        <Band {...shop} />
        <Section style={{ padding: "0 16px 24px" }}>
          <Container style={styles.column}>
            <Panel>
              <Heading style={styles.title}>{letter.title}</Heading>
              {letter.paragraphs.map((text) => (
                <Text key={text} style={{ ...line, color: palette.body }}>
                  {text}
                </Text>
              ))}
              <Button href={link.url} style={styles.button}>
                {link.label}
              </Button>
            </Panel>
            <Bill {...letter} />
            <Details {...letter} />
            <Section style={{ marginTop: 20, textAlign: "center" }}>
              <Text style={caption}>{link.caption}</Text>
              <Link href={link.url} style={styles.link}>
                {link.url}
              </Link>
              <Text style={{ ...caption, marginTop: 16 }}>
                {letter.closing}
              </Text>
              <Text style={caption}>{shop.contacts}</Text>
            </Section>
          </Container>
        </Section>
      </Body>
    </Html>
  )
}
