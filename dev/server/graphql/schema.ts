import { createHash } from 'node:crypto'
import { makeExecutableSchema } from '@graphql-tools/schema'
import { compareVersions } from 'compare-versions'
import { GraphQLScalarType, type GraphQLSchema } from 'graphql'
import { RESOURCES } from '../resources'

const SCALARS = 'scalar BigInt scalar DateTime scalar JSON scalar Port scalar PrefixedID'

const DateTime = new GraphQLScalarType({
  name: 'DateTime',
  serialize: (instant) => new Date(instant as string | number | Date).toISOString(),
  parseValue: (text) => new Date(String(text)),
})

/** Goes out behind a hash that changes with the server's name, and comes in with or without it. */
function prefixedId(serverName: string): GraphQLScalarType {
  const hash = createHash('sha256').update(serverName).digest('hex')
  return new GraphQLScalarType({
    name: 'PrefixedID',
    serialize: (id) => (String(id).includes(':') ? id : `${hash}:${id}`),
    parseValue: (id) => String(id).replace(/^[^:]*:(?=[^:]*$)/, ''),
  })
}

const built = new Map<string, GraphQLSchema>()

export function schemaFor({ apiVersion, name }: { apiVersion: string; name: string }): GraphQLSchema {
  const since = (version: string) => compareVersions(apiVersion, version) >= 0
  const key = `${apiVersion} ${name}`
  const schema =
    built.get(key) ??
    makeExecutableSchema({
      typeDefs: [SCALARS, ...Object.values(RESOURCES).map((resource) => resource.typeDefs?.(since) ?? '')].join('\n'),
      resolvers: { DateTime, PrefixedID: prefixedId(name) },
    })
  built.set(key, schema)
  return schema
}
