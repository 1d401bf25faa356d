import { simpleParser } from "mailparser"
import { SMTPServer } from "smtp-server"
import { afterAll } from "vitest"
import { freePort } from "../../../scripts/free-port"

const [USER, SECRET] = ["shop@example.com", "p@ss/word"]

/**
 * A real SMTP server on loopback that asks for a password. `receiving` runs
 * for each message before it is accepted: it may wait, or throw to refuse.
 */
export async function mailServer() {
  const port = await freePort()
  let smtp
  const server = {
    url: `smtp://${encodeURIComponent(USER)}:${encodeURIComponent(SECRET)}@127.0.0.1:${port}`,
    accepted: [],
    receiving: async (_mail) => {},
    to: (address) =>
      server.accepted.filter((mail) => mail.recipients.includes(address)),
    async up() {
      smtp = new SMTPServer({
        disabledCommands: ["STARTTLS"],
        allowInsecureAuth: true,
        disableReverseLookup: true,
        onAuth: ({ username, password }, _session, done) =>
          username === USER && password === SECRET
            ? done(null, { user: username })
            : done(new Error("Wrong password")),
        onData(stream, { envelope }, done) {
          const recipients = envelope.rcptTo.map((to) => to.address)
          simpleParser(stream)
            .then(async (mail) => {
              await server.receiving(mail)
              server.accepted.push({ ...mail, recipients })
            })
            .then(() => done(), done)
        },
      })
      // A client that is killed resets its connection.
      smtp.on("error", () => {})
      await new Promise((resolve) => smtp.listen(port, "127.0.0.1", resolve))
    },
    down: () => new Promise((resolve) => smtp.close(resolve)),
  }
  await server.up()
  afterAll(server.down)
  return server
}
