import bcrypt from "bcrypt"

// Real bcrypt at its lowest cost, since every test opens a shop and signs in.
bcrypt.hash = async (password) => bcrypt.hashSync(password, 4)
