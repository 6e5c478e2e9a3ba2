// Applied to the app module by with-languages.ts.
def projectRoot = rootDir.parentFile
def assetDirectory = new File(rootDir, 'languages/src/main/assets')

// Play limits the size of an app bundle's base module, and an APK cannot contain asset packs.
if (gradle.startParameter.taskNames.any { it.toLowerCase().contains('bundle') }) {
    android.assetPacks.add(':languages')
} else {
    android.sourceSets.main.assets.srcDir(assetDirectory)
}

def verifyLanguages = tasks.register('verifyLanguages', Exec) {
    workingDir projectRoot
    commandLine 'node', '--require', 'tsx/cjs', 'scripts/languages/verify.ts', new File(assetDirectory, 'bundled/languages').path
}

tasks.configureEach { task ->
    if (task.name ==~ /pre\w*ReleaseBuild/) task.dependsOn(verifyLanguages)
}
