"""Prints what ezdxf reads from the DXF, or the zipped DXF, at the path in argv[1], as JSON."""

import json
import sys

import ezdxf
from ezdxf.math import BoundingBox


def describe_block(block):
    (boundary,) = block.query('POLYLINE[layer=="1"]')
    bounds = BoundingBox(boundary.points())
    return {
        "texts": [text.dxf.text for text in block.query("TEXT")],
        "layers": sorted({int(entity.dxf.layer) for entity in block}),
        "isClosed": boundary.is_closed,
        "cutLine": [
            {"xMm": vertex.x - bounds.extmin.x, "yMm": bounds.extmax.y - vertex.y}
            for vertex in boundary.points()
        ],
    }


def describe_file(path):
    document = ezdxf.readzip(path) if path.endswith(".zip") else ezdxf.readfile(path)
    return {
        "errors": [entry.message for entry in document.audit().errors],
        "blocks": [describe_block(insert.block()) for insert in document.modelspace().query("INSERT")],
    }


json.dump(describe_file(sys.argv[1]), sys.stdout)
