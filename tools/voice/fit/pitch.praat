# Prints one line for each WAV file of a folder: the first frame's time, then hertz every 10 ms.
form Pitch
    sentence folder
endform
files = Create Strings as file list: "files", folder$ + "/*.wav"
count = Get number of strings
for index to count
    selectObject: files
    name$ = Get string: index
    sound = Read from file: folder$ + "/" + name$
    pitch = noprogress To Pitch (ac): 0.01, 120, 15, "no", 0.03, 0.45, 0.01, 0.5, 0.14, 520
    start = Get time from frame number: 1
    hertz# = List values in all frames: "Hertz"
    appendInfoLine: start, " ", hertz#
    removeObject: sound, pitch
endfor
