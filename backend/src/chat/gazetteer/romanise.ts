// The package's English subdistrict names are too garbled to match against
// ("Khnong Tntnai" for Khlong Ton Sai), so they are derived from the Thai.

function sounds(table: string): Map<string, string> {
  return new Map(
    table.split(" ").flatMap((entry) => {
      const [spellings = "", sound = ""] = entry.split("=")
      return spellings.split(",").map((spelling) => [spelling, sound] as const)
    }),
  )
}

const INITIALS = sounds(
  "ก=k ข,ค,ฆ=kh ง=ng จ,ฉ,ช,ฌ=ch ซ,ศ,ษ,ส,ทร,ศร,สร=s ญ,ย=y ฎ,ด=d ฏ,ต=t " +
    "ฐ,ฑ,ฒ,ถ,ท,ธ=th ณ,น=n บ=b ป=p ผ,พ,ภ=ph ฝ,ฟ=f ม=m ร=r ล,ฬ=l ว=w ห,ฮ=h อ=",
)
const FINALS = sounds(
  "ก,ข,ค,ฆ=k ง=ng จ,ช,ซ,ฎ,ฏ,ฐ,ฑ,ฒ,ด,ต,ถ,ท,ธ,ศ,ษ,ส=t ญ,ณ,น,ร,ล,ฬ=n " +
    "บ,ป,พ,ฟ,ภ=p ม=m ย=i ว=o",
)
const VOWELS = sounds(
  "ะ,ั,า,รร=a ำ=am ิ,ี=i ึ,ื,ือ=ue ุ,ู=u เ,เะ=e แ,แะ=ae โ,โะ,อ,เาะ=o " +
    "เอ,เอะ,เิ=oe เีย,เียะ=ia เือ=uea ัว,ว=ua ไ,ใ=ai เา=ao",
)

/** Words that are not read as they are written, respelled as they sound. */
const IRREGULAR = sounds(
  "ราษฎร์=ราด เพชร=เพ็ด สมุทร=สะหมุด จักร=จัก มิตร=มิด บุตร=บุด ฉัตร=ฉัด " +
    "บาตร=บาด เกษตร=กะเส็ด ชาติ=ชาด ภูมิ=พูม ธาตุ=ทาด พรหม=พรม เจริญ=จะเริน " +
    "เกษม=กะเส็ม เสม็ด=สะเม็ด เฉลิม=ฉะเลิม เสมอ=สะเมอ แสลง=สะแลง โขนง=ขะโนง " +
    "โตนด=ตะโนด โสน=สะโน เกียรติ=เกียด พฤ=พรึ กฤ=กริ ฤๅ=รือ ฤ=รึ บวร=บอวอน " +
    "บริ=บอริ บรม=บอรม พุทธ=พุด สามารถ=สามาด สุวรรณ=สุวัน วัฒน=วัดทะน " +
    "รัตน=รัดตะน พิทย=พิดทะย พัทย=พัดทะย ถนน=ถะหนน นคร=นะคอน ชนบท=ชนนะบด " +
    "แสม=สะแม แขยง=ขะแยง เขมร=ขะเมน ประเสริฐ=ประเสิด เศรษฐ=เส็ดถ จระเข้=จอระเข้ " +
    "จรเข้=จอระเข้ ไทย=ไท ไชย=ไช สวรรค์=สะหวัน สวัสดิ์=สะหวัด สว่าง=สะหว่าง " +
    "เสด็จ=สะเด็ด นิคม=นิค็อม อุดม=อุด็อม สงคราม=ส็องคราม พราหมณ์=พราม หงส์=ห็อง " +
    "หงษ์=ห็อง วงศ์=ว็อง วงษ์=ว็อง สะแก=สะแก- พัฒนา=พัดทะนา กาญจน์=กาน " +
    "สัตหีบ=สัดตะหีบ รัษฎา=รัดสะดา สุริยวงศ์=สุริยะว็อง " +
    "ออก=-ออก ครัว=-ครัว จิตร=จิด นิยม=นิย็อม ชมพู=ช็อมพู ชมภู=ช็อมพู " +
    "เฉลียง=ฉะเลียง สมบูรณ์=ส็อมบูน สมัคร=สะหมัก ธรรมา=ทัมมา ",
)
const IRREGULAR_WORD = new RegExp([...IRREGULAR.keys()].join("|"), "g")
const SILENCED = /(?:[ทตดฎ]ร|ษณ|[ก-ฮ][ิุ]?)์/g

const SIGN = "[ะ-ู็-๋]"
/** What shows that the letter before it starts a syllable. */
const NUCLEUS = `(?:${SIGN}|[อว](?!${SIGN})|รร)`
const LAST_LETTER = "[ก-ฮ](?![ก-ฮะ-ู็-๋])"
const PAIR = "(?:[กขคตปพ]ร|[กขคปผพ]ล|[ทศส]ร|ห[งญนมยรล])(?!ร)"
const W_PAIR = "[กขคห]ว"
const SYLLABLE = new RegExp(
  "([เแโไใ])?" +
    `((?<=[เแโไใ])(?:${PAIR}|${W_PAIR})|${PAIR}(?=[ก-ฮะ-ู็-๋])|${W_PAIR}(?=${SIGN})|[ก-ฮ])` +
    "((?<=เ..?)(?:ี[่-๋]?ย|[่-๋]?าะ)|ื[่-๋]?อ|ั[่-๋]?ว|[ัิ-ู]|[่-๋]?[ะาำ]|รร|" +
    `(?<![แโไใ]..?)[็-๋]?อ(?!${SIGN})|(?<![เแโไใ]..?)[่-๋]?ว(?=[ก-ฮ])|)[็-๋]?` +
    `((?<=[ั็][่-๋]?)[ก-ฮ]|(?<![ะำ]|[ไใ]..?[่-๋]?|เ..?[่-๋]?า)` +
    `(?!(?:${PAIR})${NUCLEUS}|${W_PAIR}${SIGN}|[หอ])[ก-ฮ](?!${NUCLEUS}|${LAST_LETTER}))?`,
  "g",
)

function initialSound(onset: string): string {
  const letters = [...onset.replace(/^ห(?=.)/, "")]
  return (
    INITIALS.get(onset) ?? letters.map((each) => INITIALS.get(each)).join("")
  )
}

function syllableSound([, lead = "", onset = "", signs = "", final = ""]: (
  string | undefined
)[]): string {
  const written = lead + signs.replace(/[็-๋]/g, "")
  if (written === "เ" && final === "ย") return `${initialSound(onset)}oei`
  const unwritten = final ? "o" : "a"
  const vowel = VOWELS.get(written) ?? VOWELS.get(lead) ?? unwritten
  const ending = FINALS.get(final) ?? (written === "รร" ? "n" : "")
  return initialSound(onset) + vowel + ending
}

export function withoutSilentLetters(thai: string): string {
  return thai.replace(SILENCED, "")
}

/** Close to the Royal Thai General System, without spaces. */
export function romanise(thai: string): string {
  const spoken = withoutSilentLetters(
    thai
      .replace(IRREGULAR_WORD, (word) => IRREGULAR.get(word) ?? word)
      .replace(/ราช(?=[ก-ฮเ-ไ])/g, "ราดชะ"),
  )
  return Array.from(spoken.matchAll(SYLLABLE), syllableSound).join("")
}
