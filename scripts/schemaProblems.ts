import {
  isEnumType,
  isRequiredArgument,
  isRequiredInputField,
  isInputObjectType,
  parse,
  validate,
  type GraphQLNamedType,
  type GraphQLSchema,
} from 'graphql'
import { documentFor, type Operation } from '@/lib/api/operation'
import { featuresOf } from '@/lib/features'

/** The documents that the app would send to this API version. */
export function documentsFor(operations: Operation<unknown>[], version: string): string[] {
  const has = featuresOf(version)
  return operations.filter(({ needs }) => !needs || has[needs]).map((operation) => documentFor(operation, has))
}

export function documentProblems(real: GraphQLSchema, document: string): string[] {
  try {
    return validate(real, parse(document)).map(({ message }) => `${message} In: ${document}`)
  } catch (error) {
    return [`${(error as Error).message} In: ${document}`]
  }
}

interface Part {
  /** A type's kind, or the type of a field or an argument. */
  shape: string
  /** Whatever has this other part must have this one too. */
  requiredBy?: string
}

function* partsOf(type: GraphQLNamedType): Generator<[string, Part]> {
  yield [type.name, { shape: type.constructor.name }]
  if (isEnumType(type)) for (const { name } of type.getValues()) yield [`${type.name}.${name}`, { shape: 'a value' }]
  if (isInputObjectType(type)) {
    for (const field of Object.values(type.getFields())) {
      const requiredBy = isRequiredInputField(field) ? type.name : undefined
      yield [`${type.name}.${field.name}`, { shape: String(field.type), requiredBy }]
    }
  } else if ('getFields' in type) {
    for (const field of Object.values(type.getFields())) {
      const path = `${type.name}.${field.name}`
      yield [path, { shape: String(field.type) }]
      for (const argument of field.args) {
        const requiredBy = isRequiredArgument(argument) ? path : undefined
        yield [`${path}(${argument.name}:)`, { shape: String(argument.type), requiredBy }]
      }
    }
  }
}

const allParts = (schema: GraphQLSchema) =>
  new Map(Object.values(schema.getTypeMap()).flatMap((type) => [...partsOf(type)]))

/** Where the fake's schema is anything but a part of the real one. */
export function subsetProblems(real: GraphQLSchema, fake: GraphQLSchema): string[] {
  const [realParts, fakeParts] = [allParts(real), allParts(fake)]
  const invented = [...fakeParts].flatMap(([path, { shape }]) => {
    const realShape = realParts.get(path)?.shape
    if (realShape === shape) return []
    return realShape ? `${path} is ${realShape}, but ${shape} in the fake.` : `${path} exists only in the fake.`
  })
  const missing = [...realParts]
    .filter(([path, { requiredBy }]) => requiredBy && fakeParts.has(requiredBy) && !fakeParts.has(path))
    .map(([path]) => `${path} is required, but missing from the fake.`)
  return [...invented, ...missing]
}
