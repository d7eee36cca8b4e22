"""Fails if a Swift file under the given directory has a syntax error. Types are not checked."""

import sys
from pathlib import Path

import tree_sitter_swift
from tree_sitter import Language, Parser


def find_error_nodes(node):
    if node.is_error or node.is_missing:
        yield node
    for child in node.children:
        yield from find_error_nodes(child)


def main(directory):
    paths = sorted(Path(directory).rglob("*.swift"))
    if not paths:
        sys.exit(f"directory ({directory}) contains no Swift file")

    parser = Parser(Language(tree_sitter_swift.language()))
    errors = [
        f"{path}:{node.start_point.row + 1}: syntax error"
        for path in paths
        for node in find_error_nodes(parser.parse(path.read_bytes()).root_node)
    ]
    if errors:
        sys.exit("\n".join(errors))
    print(f"Parsed {len(paths)} Swift files")


if __name__ == "__main__":
    main(sys.argv[1])
